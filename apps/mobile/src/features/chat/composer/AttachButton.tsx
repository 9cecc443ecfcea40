import { getAttachmentRefusal } from '@recado/contracts/channel-limits'
import type { ChannelKind } from '@recado/contracts/channels'
import { useMutation } from '@tanstack/react-query'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/IconButton'
import type { Option } from '@/components/ui/OptionSheet'
import { OptionSheet } from '@/components/ui/OptionSheet'
import type { LocalFile } from '@/device/device-services'
import { useIsPermissionRefused } from '@/lib/device-permissions'
import { showTip, translateErrorCode } from '@/lib/feedback'
import { pickDocument, pickPhoto } from '@/lib/file-pickers'

const PICKERS = { photo: pickPhoto, audio: () => pickDocument(['audio/*']), document: pickDocument }
type PickerName = keyof typeof PICKERS

interface AttachButtonProps {
  channelKind: ChannelKind
  isDisabled: boolean
  /** Receives only a file that the channel can carry. */
  onAttach: (file: LocalFile) => void
}

export function AttachButton({ channelKind, isDisabled, onAttach }: AttachButtonProps): ReactNode {
  const { t } = useTranslation('chat')
  const [isOpen, setIsOpen] = useState(false)
  const arePhotosRefused = useIsPermissionRefused('photos')
  const options: Option<PickerName>[] = [
    { value: 'photo', label: t('attach.photo'), icon: ImageIcon },
    { value: 'audio', label: t('attach.audio'), icon: AudioLines },
    { value: 'document', label: t('attach.document'), icon: FileText },
  ]

  async function attachFile(pickerName: PickerName): Promise<void> {
    const file = await PICKERS[pickerName]()
    if (!file) {
      return
    }
    // The server checks a file whose type the picker does not report.
    const refusal = file.mimeType && getAttachmentRefusal(channelKind, { mime: file.mimeType, sizeBytes: file.sizeBytes ?? 0 })
    if (refusal) {
      showTip(translateErrorCode(refusal))
    }
    else {
      onAttach(file)
    }
  }
  const attachMutation = useMutation({ mutationFn: attachFile })

  return (
    <>
      <IconButton icon={Plus} label={t('attach.title')} isDisabled={isDisabled} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={t('attach.title')}
        options={options.filter(({ value }) => value !== 'photo' || !arePhotosRefused)}
        isOpen={isOpen}
        onSelect={attachMutation.mutate}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
