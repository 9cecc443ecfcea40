// The preset has no mock of expo-audio's native module.
const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), replace: jest.fn() }
const recorder = { uri: null, prepareToRecordAsync: jest.fn(async () => {}), record: jest.fn(), stop: jest.fn(async () => {}) }

module.exports = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: jest.fn(() => player),
  useAudioPlayerStatus: jest.fn(() => ({ playing: true, currentTime: 0, duration: 0, didJustFinish: false, error: null })),
  useAudioRecorder: jest.fn(() => recorder),
  useAudioRecorderState: jest.fn(() => ({ durationMillis: 0 })),
}
