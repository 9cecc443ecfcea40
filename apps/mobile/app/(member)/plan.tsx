export { PlanContainer as default } from '@/features/plan/PlanContainer'
