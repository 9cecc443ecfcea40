import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import { useKeepAwake } from 'expo-keep-awake'
import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/ui/Text'
import type { AudioFile } from '@/device/device-services'

import { AudioControls } from './AudioControls'

const PLAYER_OPTIONS = { updateInterval: 100 }

interface AudioPlaybackProps {
  source: AudioFile
  durationMs: number | null
  onEnd: () => void
}

/** Holds a native player, which starts on mount and is released on unmount. */
export function AudioPlayback({ source, durationMs, onEnd }: AudioPlaybackProps): ReactNode {
  const { t } = useTranslation('audio')
  const player = useAudioPlayer(source, PLAYER_OPTIONS)
  const status = useAudioPlayerStatus(player)
  // The screen lock would pause the player.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  useEffect(() => {
    player.play()
  }, [player])

  useEffect(() => {
    if (status.didJustFinish) {
      onEnd()
    }
  }, [status.didJustFinish, onEnd])

  function togglePlayback(): void {
    if (status.playing && !status.error) {
      player.pause()
      return
    }
    if (status.error) {
      player.replace(source)
    }
    player.play()
  }

  return (
    <>
      <AudioControls
        durationMs={durationMs ?? status.duration * 1000}
        positionMs={status.currentTime * 1000}
        isPlaying={status.playing && !status.error}
        onToggle={togglePlayback}
        onSeek={positionMs => player.seekTo(positionMs / 1000)}
      />
      {Boolean(status.error) && <Text role="alert" size="secondary" color="danger">{t('playbackFailed')}</Text>}
    </>
  )
}
