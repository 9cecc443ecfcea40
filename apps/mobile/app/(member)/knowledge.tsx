export { KnowledgeContainer as default } from '@/features/knowledge/KnowledgeContainer'
