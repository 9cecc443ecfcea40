export { AgendaContainer as default } from '@/features/agenda/AgendaContainer'
