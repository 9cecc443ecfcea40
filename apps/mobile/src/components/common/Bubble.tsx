import type { MessageAuthor } from '@recado/contracts/messages'
import Sparkles from 'lucide-react-native/icons/sparkles'
import User from 'lucide-react-native/icons/user'
import Zap from 'lucide-react-native/icons/zap'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const AUTHOR_APPEARANCES = {
  assistant: { icon: Sparkles, color: 'assistant' },
  agent: { icon: User, color: 'human' },
  system: { icon: Zap, color: 'textSecondary' },
} as const

const useStyles = createThemedStyles(colors => ({
  bubble: { maxWidth: '84%', gap: 2, marginVertical: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.lg },
  outbound: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  customer: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs, backgroundColor: colors.surfaceSecondary },
  assistant: { backgroundColor: colors.assistantTint },
  agent: { backgroundColor: colors.humanTint },
  system: { backgroundColor: colors.controlBackground },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  authorName: { flexShrink: 1 },
}))

interface BubbleProps {
  author: MessageAuthor
  authorName?: string | null
  onLongPress?: () => void
}

function AuthorLabel({ author, authorName }: BubbleProps & { author: keyof typeof AUTHOR_APPEARANCES }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { icon, color } = AUTHOR_APPEARANCES[author]
  const roleName = t(`authors.${author}`)
  const name = authorName ?? roleName
  return (
    <View style={styles.author}>
      <Icon icon={icon} size={12} color={color} />
      <Text size="caption" font="medium" color={color} numberOfLines={1} style={styles.authorName}>
        {author === 'assistant' && name !== roleName ? `${name} · ${roleName}` : name}
      </Text>
    </View>
  )
}

/** The frame of a chat message: its side, colour and author label. */
export function Bubble({ author, authorName, onLongPress, children }: PropsWithChildren<BubbleProps>): ReactNode {
  const styles = useStyles()
  return (
    // As one accessible element, the bubble would hide its links and buttons from screen readers.
    <Pressable accessible={false} style={[styles.bubble, author !== 'customer' && styles.outbound, styles[author]]} onLongPress={onLongPress}>
      {author !== 'customer' && <AuthorLabel author={author} authorName={authorName} />}
      {children}
    </Pressable>
  )
}
