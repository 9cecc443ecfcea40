export const SCENES = [
  { name: 'team', location: '/settings/team' },
  { name: 'team-invitation', location: '/settings/team', prepareScene: ({ pressButton }) => pressButton(/carla@demo.test/) },
  { name: 'team-invite', location: '/invitation-editor' },
  { name: 'team-join', email: 'carla@demo.test' },
]
