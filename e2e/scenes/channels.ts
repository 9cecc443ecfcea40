export const SCENES = [
  { name: 'channels', location: '/settings/channels' },
  { name: 'channels-credentials', location: '/channel-credentials' },
]
