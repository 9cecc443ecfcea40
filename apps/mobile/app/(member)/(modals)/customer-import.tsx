export { CustomerImportContainer as default } from '@/features/customer-import/CustomerImportContainer'
