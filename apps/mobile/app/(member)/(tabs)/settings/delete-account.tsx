export { DeleteAccountContainer as default } from '@/features/account-deletion/DeleteAccountContainer'
