export { BusinessHoursContainer as default } from '@/features/business-hours/BusinessHoursContainer'
