export { BusinessSetupContainer as default } from '@/features/business/BusinessSetupContainer'
