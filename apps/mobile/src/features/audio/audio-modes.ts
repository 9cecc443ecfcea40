import type { AudioMode } from 'expo-audio'

/** A voice note pauses other audio and plays with the ringer off. expo-audio pauses and resumes it around a call. */
export const PLAYBACK_MODE: Partial<AudioMode> = { allowsRecording: false, playsInSilentMode: true, interruptionMode: 'doNotMix' }

export const RECORDING_MODE: Partial<AudioMode> = { ...PLAYBACK_MODE, allowsRecording: true }
