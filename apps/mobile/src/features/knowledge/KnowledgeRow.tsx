import type { LucideIcon } from 'lucide-react-native'
import Trash from 'lucide-react-native/icons/trash'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useIsOffline } from '@/lib/connectivity'
import { createThemedStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  iconFrame: { padding: 10, borderRadius: RADIUS.md, backgroundColor: colors.neutralTint },
  details: { flex: 1, gap: SPACING.xs },
  deleteButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}))

interface KnowledgeRowProps {
  icon: LucideIcon
  title: string
  onPress?: () => void
  onDelete?: () => void
}

/** The layout of a file, note or question. `children` appear under the title. */
export function KnowledgeRow({ icon, title, onPress, onDelete, children }: PropsWithChildren<KnowledgeRowProps>): ReactNode {
  const { t } = useTranslation('knowledge')
  const styles = useStyles()
  const isOffline = useIsOffline()
  const content = (
    <>
      <View style={styles.iconFrame}><Icon icon={icon} color="textSecondary" /></View>
      <View style={styles.details}>
        <Text font="medium" numberOfLines={3}>{title}</Text>
        {children}
      </View>
    </>
  )
  return (
    <View style={styles.row}>
      {onPress ? <Touchable style={styles.content} onPress={() => onPress()}>{content}</Touchable> : <View style={styles.content}>{content}</View>}
      {onDelete && (
        <Touchable aria-label={t('deleteLabel', { name: title })} disabled={isOffline} style={styles.deleteButton} onPress={() => onDelete()}>
          <Icon icon={Trash} size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  )
}
