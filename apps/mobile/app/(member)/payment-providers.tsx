export { PaymentProvidersContainer as default } from '@/features/payment-providers/PaymentProvidersContainer'
