export { CampaignEditorContainer as default } from '@/features/campaigns/CampaignEditorContainer'
