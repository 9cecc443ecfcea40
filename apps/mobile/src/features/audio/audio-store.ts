import { create } from 'zustand'

interface AudioState {
  /** The one file that may play. */
  activeUri?: string
  /** Blocks playback: on iOS its audio mode would stop the recorder without an event. */
  isRecording: boolean
}

export const useAudioStore = create<AudioState>(() => ({ isRecording: false }))
