import { useMutation } from '@tanstack/react-query'
import { RecordingPresets, setAudioModeAsync, useAudioRecorder, useAudioRecorderState } from 'expo-audio'
import { useKeepAwake } from 'expo-keep-awake'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import type { LocalFile } from '@/device/device-services'
import { showTip } from '@/lib/feedback'
import { useDiscardGuard } from '@/lib/use-discard-guard'
import { SPACING } from '@/theme/tokens'

import { PLAYBACK_MODE, RECORDING_MODE } from './audio-modes'
import { useAudioStore } from './audio-store'
import { formatPlaybackTime } from './playback-time'

// Mono AAC in an M4A file, which all three channels accept.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000 }

const styles = StyleSheet.create({
  recorder: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: SPACING.sm },
  status: { flex: 1 },
})

interface VoiceRecorderProps {
  onRecorded: (file: LocalFile) => void
  /** Called after sending, discarding or a failure. */
  onClose: () => void
}

/** Records while it is mounted. `RecordButton` obtains the permission first. */
export function VoiceRecorder({ onRecorded, onClose }: VoiceRecorderProps): ReactNode {
  const { t } = useTranslation('audio')
  const recorder = useAudioRecorder(RECORDING_OPTIONS)
  const { durationMillis } = useAudioRecorderState(recorder)
  // The screen lock would pause the recorder.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useDiscardGuard(true, { title: t('discardTitle'), message: t('discardMessage') })

  function reportFailure(): void {
    showTip(t('recordingFailed'))
    onClose()
  }

  const { mutate: startRecording, isSuccess: hasStarted } = useMutation({
    async mutationFn() {
      await setAudioModeAsync(RECORDING_MODE)
      await recorder.prepareToRecordAsync()
      recorder.record()
    },
    onError: reportFailure,
  })

  const stopMutation = useMutation({
    async mutationFn({ shouldSend }: { shouldSend: boolean }) {
      await recorder.stop()
      if (shouldSend && recorder.uri) {
        onRecorded({ uri: recorder.uri, name: 'voice-message.m4a', mimeType: 'audio/mp4' })
      }
      onClose()
    },
    onError: reportFailure,
  })

  useEffect(() => {
    useAudioStore.setState({ activeUri: undefined, isRecording: true })
    startRecording()
    return () => {
      useAudioStore.setState({ isRecording: false })
      // While recording is allowed, iOS plays audio through the earpiece.
      void setAudioModeAsync(PLAYBACK_MODE)
    }
  }, [startRecording])

  const canStop = hasStarted && stopMutation.isIdle
  return (
    <View style={styles.recorder}>
      <IconButton icon={Trash} label={t('discardRecording')} isDisabled={!canStop} onPress={() => stopMutation.mutate({ shouldSend: false })} />
      <View style={styles.status}><StatusLabel label={t('recording')} tone="danger" /></View>
      <Text font="mono">{formatPlaybackTime(durationMillis)}</Text>
      <IconButton icon={ArrowUp} label={t('sendRecording')} isFilled isDisabled={!canStop} onPress={() => stopMutation.mutate({ shouldSend: true })} />
    </View>
  )
}
