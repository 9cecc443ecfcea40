export const SCENES = [
  { name: 'channels', location: '/settings/channels' },
  { name: 'channels-method', location: '/settings/channels', prepareScene: ({ t, pressButton }) => pressButton(new RegExp(t('channels:kinds.whatsapp.connect'))) },
  { name: 'channels-credentials', location: '/channel-credentials' },
]
