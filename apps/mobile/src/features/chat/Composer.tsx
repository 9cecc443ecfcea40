import { MAX_MESSAGE_TEXT_LENGTH } from '@recado/contracts/messages'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { TextInput } from '@/components/ui/TextInput'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.xl,
  },
  input: { maxHeight: 124 },
}))

export function Composer({ onSendText }: { onSendText: (text: string) => void }): ReactNode {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const [draft, setDraft] = useState('')
  const text = draft.trim()

  function sendDraft(): void {
    onSendText(text)
    setDraft('')
  }

  return (
    <View style={styles.composer}>
      <TextInput aria-label={t('message')} placeholder={t('message')} value={draft} multiline maxLength={MAX_MESSAGE_TEXT_LENGTH} style={styles.input} onChangeText={setDraft} />
      <IconButton icon={ArrowUp} label={t('send')} isFilled isDisabled={text === ''} onPress={sendDraft} />
    </View>
  )
}
