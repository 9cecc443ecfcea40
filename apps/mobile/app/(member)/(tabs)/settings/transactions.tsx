export { TransactionsContainer as default } from '@/features/dashboard/TransactionsContainer'
