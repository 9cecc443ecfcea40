export { MemberLayout as default } from '@/features/navigation/MemberLayout'

// A deep link opens on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' }
