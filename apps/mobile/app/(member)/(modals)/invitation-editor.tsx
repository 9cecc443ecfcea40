export { InvitationEditorContainer as default } from '@/features/team/InvitationEditorContainer'
