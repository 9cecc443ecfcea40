export { SignInContainer as default } from '@/features/auth/SignInContainer'
