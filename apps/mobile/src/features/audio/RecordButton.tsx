import { requestRecordingPermissionsAsync } from 'expo-audio'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/IconButton'
import { requestDevicePermission, useIsPermissionRefused } from '@/lib/device-permissions'

/** Asks for the microphone and calls `onStart` when it is granted. The button disappears after a refusal. */
export function RecordButton({ onStart }: { onStart: () => void }): ReactNode {
  const { t } = useTranslation('audio')
  const isRefused = useIsPermissionRefused('microphone')

  async function requestRecording(): Promise<void> {
    if (await requestDevicePermission('microphone', async () => (await requestRecordingPermissionsAsync()).granted)) {
      onStart()
    }
  }

  return isRefused ? null : <IconButton icon={Mic} label={t('record')} isFilled onPress={requestRecording} />
}
