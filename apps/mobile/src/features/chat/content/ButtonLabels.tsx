import type { TemplateButton } from '@recado/contracts/template-content'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Phone from 'lucide-react-native/icons/phone'
import Reply from 'lucide-react-native/icons/reply'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const BUTTON_ICONS = { quick_reply: Reply, url: ExternalLink, phone_number: Phone }

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: 6,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}))

/** The buttons under a message. Only the customer can press them. */
export function ButtonLabels({ buttons }: { buttons: Pick<TemplateButton, 'type' | 'text'>[] }): ReactNode {
  const styles = useStyles()
  // A template that is being edited can have empty and repeated texts.
  const typeByText = new Map(buttons.filter(button => button.text).map(button => [button.text, button.type]))
  return Array.from(typeByText, ([text, type]) => (
    <View key={text} style={styles.button}>
      <Icon icon={BUTTON_ICONS[type]} size={14} />
      <Text size="secondary" font="medium">{text}</Text>
    </View>
  ))
}
