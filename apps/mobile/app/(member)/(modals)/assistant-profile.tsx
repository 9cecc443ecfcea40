export { AssistantProfileContainer as default } from '@/features/assistant/AssistantProfileContainer'
