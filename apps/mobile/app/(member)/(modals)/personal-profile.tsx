export { PersonalProfileContainer as default } from '@/features/business/PersonalProfileContainer'
