import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens'

import { formatPlaybackTime } from './playback-time'

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minWidth: 210, marginLeft: -SPACING.xs },
  track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
})

interface AudioControlsProps {
  durationMs: number | null
  positionMs?: number
  isPlaying?: boolean
  isDisabled?: boolean
  onToggle: () => void
  onSeek?: (positionMs: number) => void
}

export function AudioControls({ durationMs, positionMs = 0, isPlaying, isDisabled, onToggle, onSeek }: AudioControlsProps): ReactNode {
  const { t } = useTranslation('audio')
  const [trackWidth, setTrackWidth] = useState(1)
  const shownTimeMs = positionMs || durationMs
  return (
    <View style={styles.controls}>
      <IconButton icon={isPlaying ? Pause : Play} label={t(isPlaying ? 'pause' : 'play')} isFilled isDisabled={isDisabled} onPress={onToggle} />
      <View
        style={styles.track}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => onSeek !== undefined}
        onResponderRelease={event => onSeek?.((durationMs ?? 0) * event.nativeEvent.locationX / trackWidth)}
      >
        <ProgressBar label={t('position')} fraction={durationMs ? positionMs / durationMs : 0} />
      </View>
      {shownTimeMs !== null && <Text size="caption" font="mono" color="textSecondary">{formatPlaybackTime(shownTimeMs)}</Text>}
    </View>
  )
}
