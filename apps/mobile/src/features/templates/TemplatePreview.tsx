import type { TemplateContent } from '@recado/contracts/template-content'
import { isMediaHeader } from '@recado/contracts/template-content'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MediaImage } from '@/components/common/MediaImage'
import { Field } from '@/components/ui/Field'
import { ContentTile } from '@/features/chat/content/ContentTile'
import { TemplateText } from '@/features/chat/content/TemplateText'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const HEADER_ICONS = { image: ImageIcon, video: Video, document: FileText }

const useStyles = createThemedStyles(colors => ({
  bubble: { gap: 2, maxWidth: 320, padding: SPACING.md, borderRadius: RADIUS.lg, borderBottomLeftRadius: SPACING.xs, backgroundColor: colors.controlBackground },
  image: { aspectRatio: 1.91, marginBottom: SPACING.xs, borderRadius: RADIUS.md },
}))

interface TemplatePreviewProps {
  content: TemplateContent
  mediaKey?: string | null
}

function HeaderPreview({ content: { headerType }, mediaKey }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation('templates')
  const styles = useStyles()
  if (headerType === 'image' && mediaKey) {
    return <MediaImage mediaId={mediaKey} alt={t('headerTypes.image')} style={styles.image} />
  }
  return isMediaHeader(headerType) && <ContentTile icon={HEADER_ICONS[headerType]} title={t(`headerTypes.${headerType}`)} />
}

/** The message as the customer sees it. */
export function TemplatePreview({ content, mediaKey }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation('templates')
  const styles = useStyles()
  return (
    <Field label={t('preview')}>
      <View style={styles.bubble}>
        <HeaderPreview content={content} mediaKey={mediaKey} />
        <TemplateText content={content} />
      </View>
    </Field>
  )
}
