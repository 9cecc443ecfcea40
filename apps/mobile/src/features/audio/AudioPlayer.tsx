import { useMutation } from '@tanstack/react-query'
import { setAudioModeAsync } from 'expo-audio'
import type { ReactNode } from 'react'

import type { AudioFile } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'

import { PLAYBACK_MODE } from './audio-modes'
import { useAudioStore } from './audio-store'
import { AudioControls } from './AudioControls'
import { AudioPlayback } from './AudioPlayback'

interface AudioPlayerProps {
  source: AudioFile
  durationMs: number | null
}

/** Loads nothing until Play is pressed. In a recycling list, give it a `key` per file. */
export function AudioPlayer({ source, durationMs }: AudioPlayerProps): ReactNode {
  const { files } = useDeviceServices()
  const isActive = useAudioStore(state => state.activeUri === source.uri)
  const isRecording = useAudioStore(state => state.isRecording)
  const startMutation = useMutation({
    async mutationFn() {
      useAudioStore.setState({ activeUri: source.uri })
      await setAudioModeAsync(PLAYBACK_MODE)
      return files.resolveAudioFile(source)
    },
  })

  if (isActive && startMutation.data) {
    return <AudioPlayback source={startMutation.data} durationMs={durationMs} onEnd={startMutation.reset} />
  }
  return <AudioControls durationMs={durationMs} isDisabled={isRecording} onToggle={startMutation.mutate} />
}
