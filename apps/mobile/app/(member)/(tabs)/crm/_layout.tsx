export { TabStack as default } from '@/features/navigation/TabStack'
