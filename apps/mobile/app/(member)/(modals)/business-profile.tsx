export { BusinessProfileContainer as default } from '@/features/business/BusinessProfileContainer'
