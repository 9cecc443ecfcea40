import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm } })

interface FailureNoticeProps {
  reason: string
  onRetry?: () => void
  onDiscard?: () => void
}

export function FailureNotice({ reason, onRetry, onDiscard }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text size="secondary" color="danger">{reason}</Text>
      <View style={styles.actions}>
        {onDiscard && <Button label={t('discard.confirm')} variant="danger" isCompact onPress={onDiscard} />}
        {onRetry && <Button label={t('retry')} isCompact onPress={onRetry} />}
      </View>
    </>
  )
}
