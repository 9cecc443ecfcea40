export { DashboardContainer as default } from '@/features/dashboard/DashboardContainer'
