export { TabStack as default } from '@/features/navigation/TabStack'

export const unstable_settings = { anchor: 'index' }
