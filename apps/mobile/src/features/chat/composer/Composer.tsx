import { fitsTextLimit } from '@recado/contracts/channel-limits'
import type { ChannelKind } from '@recado/contracts/channels'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { TextInput } from '@/components/ui/TextInput'
import type { LocalFile } from '@/device/device-services'
import { RecordButton } from '@/features/audio/RecordButton'
import { VoiceRecorder } from '@/features/audio/VoiceRecorder'
import { saveDraft, useDraft } from '@/features/outbox/draft-store'
import type { ComposedMessage } from '@/features/outbox/use-queue-message'
import { showError } from '@/lib/feedback'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { AttachButton } from './AttachButton'
import { AttachmentPreview } from './AttachmentPreview'

const useStyles = createThemedStyles(colors => ({
  composer: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, padding: SPACING.xs, borderWidth: 1, borderColor: colors.separator, borderRadius: RADIUS.xl },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: { maxHeight: 124 },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}))

interface ComposerProps {
  draftKey: string
  /** Decides the limits of the text and the attachment. */
  channelKind: ChannelKind
  /** When false the member can still write a draft. */
  canSend: boolean
  onSend: (message: ComposedMessage) => Promise<void>
}

export function Composer({ draftKey, channelKind, canSend, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const draft = useDraft(draftKey)
  const [attachment, setAttachment] = useState<LocalFile>()
  const [isRecording, setIsRecording] = useState(false)
  const text = draft.trim()
  const isTooLong = !fitsTextLimit(channelKind, text)

  function sendDraft(): void {
    saveDraft(draftKey, '')
    setAttachment(undefined)
    onSend({ text, attachment }).catch((error) => {
      saveDraft(draftKey, draft)
      setAttachment(attachment)
      showError(error)
    })
  }

  if (isRecording) {
    return (
      <View style={styles.composer}>
        <VoiceRecorder onRecorded={file => onSend({ text: '', attachment: file }).catch(showError)} onClose={() => setIsRecording(false)} />
      </View>
    )
  }
  return (
    <View style={styles.composer}>
      {attachment && <AttachmentPreview file={attachment} onRemove={() => setAttachment(undefined)} />}
      <View style={styles.inputRow}>
        <AttachButton channelKind={channelKind} isDisabled={!canSend} onAttach={setAttachment} />
        <TextInput aria-label={t('message')} placeholder={t('message')} value={draft} multiline style={styles.input} onChangeText={value => saveDraft(draftKey, value)} />
        {canSend && text === '' && !attachment
          ? <RecordButton onStart={() => setIsRecording(true)} />
          : <IconButton icon={ArrowUp} label={t('send')} isFilled isDisabled={!canSend || isTooLong} onPress={sendDraft} />}
      </View>
      {isTooLong && <Text role="alert" size="secondary" color="danger" style={styles.error}>{t('errors.text_too_long')}</Text>}
    </View>
  )
}
