export { TemplatesContainer as default } from '@/features/templates/TemplatesContainer'
