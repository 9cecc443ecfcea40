import type { Message } from '@recado/contracts/messages'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useSnippet } from '@/features/inbox/use-snippet'
import { openLink } from '@/lib/open-link'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  quotation: { marginVertical: 2, paddingLeft: SPACING.sm, borderLeftWidth: 2, borderLeftColor: colors.textSecondary },
  link: { textDecorationLine: 'underline' },
}))

/** What a message refers to: a quoted message, a story, an ad, or its having been forwarded. */
export function MessageContext({ message: { quotedMessage, details: { origin, originUrl } } }: { message: Message }): ReactNode {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const quotedText = useSnippet(quotedMessage)
  const originLabel = origin && <Text size="caption" font="medium" color="textSecondary" style={originUrl !== undefined && styles.link}>{t(`origins.${origin}`)}</Text>
  return (
    <>
      {originUrl ? <Touchable role="link" hitSlop={14} onPress={() => openLink(originUrl)}>{originLabel}</Touchable> : originLabel}
      {quotedMessage && <View style={styles.quotation}><Text size="secondary" color="textSecondary" numberOfLines={2}>{quotedText}</Text></View>}
    </>
  )
}
