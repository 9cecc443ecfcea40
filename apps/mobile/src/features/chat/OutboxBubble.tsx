import { Image } from 'expo-image'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Bubble } from '@/components/common/Bubble'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useDeviceServices } from '@/device/device-services'
import type { OutboxAttachment, OutboxEntry } from '@/features/outbox/outbox-store'
import { removeOutboxEntry, updateOutboxEntry } from '@/features/outbox/outbox-store'
import { useUploadProgressStore } from '@/features/outbox/send-outbox-entry'
import { useAccount } from '@/lib/account-context'
import { translateErrorCode } from '@/lib/feedback'
import { RADIUS, SPACING } from '@/theme/tokens'

import { ContentTile } from './content/ContentTile'
import { FailureNotice } from './FailureNotice'
import { MessageFooter } from './MessageFooter'

const styles = StyleSheet.create({ photo: { minWidth: 216, height: 162, marginVertical: SPACING.xs, borderRadius: RADIUS.md } })

function QueuedAttachment({ fileKey, attachment }: { fileKey: string, attachment: OutboxAttachment }): ReactNode {
  const { t } = useTranslation('inbox')
  const { outboxFiles } = useDeviceServices()
  if (attachment.mimeType?.startsWith('image/')) {
    return <Image source={{ uri: outboxFiles.findFileUri(fileKey) }} alt={t('messageTypes.image')} style={styles.photo} />
  }
  return attachment.mimeType?.startsWith('audio/') ? <ContentTile icon={AudioLines} title={t('messageTypes.audio')} /> : <ContentTile icon={FileText} title={attachment.name} />
}

/** A message that is still on this phone. */
export function OutboxBubble({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('chat')
  const { member } = useAccount()
  const { clientMessageId, text, attachment, refusal } = entry
  const uploadedFraction = useUploadProgressStore(fractions => fractions[clientMessageId])
  return (
    <Bubble author="agent" authorName={member.name}>
      {attachment && <QueuedAttachment fileKey={clientMessageId} attachment={attachment} />}
      {uploadedFraction !== undefined && <ProgressBar label={t('uploading')} fraction={uploadedFraction} color="human" />}
      {text !== '' && <Text selectable>{text}</Text>}
      <MessageFooter time={entry.createdAt} status={refusal ? 'failed' : 'pending'} />
      {refusal && (
        <FailureNotice
          reason={translateErrorCode(refusal)}
          onRetry={() => updateOutboxEntry(clientMessageId, { refusal: undefined })}
          onDiscard={() => removeOutboxEntry(clientMessageId)}
        />
      )}
    </Bubble>
  )
}
