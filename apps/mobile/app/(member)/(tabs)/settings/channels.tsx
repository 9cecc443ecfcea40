export { ChannelsContainer as default } from '@/features/channels/ChannelsContainer'
