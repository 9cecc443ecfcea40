export { ChannelCredentialsContainer as default } from '@/features/channels/ChannelCredentialsContainer'
