import type { Source } from '@recado/contracts/sources'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import FileText from 'lucide-react-native/icons/file-text'
import Pencil from 'lucide-react-native/icons/pencil'
import Receipt from 'lucide-react-native/icons/receipt'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const SOURCE_ICONS = { guidelines: ScrollText, file: FileText, note: StickyNote, catalog: ShoppingBag, agenda: CalendarDays, sales: Receipt }

const useStyles = createThemedStyles(colors => ({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  source: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.neutralTint },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}))

interface SourcesSheetProps {
  sources: Source[]
  isOpen: boolean
  onClose: () => void
  /** Absent for a member who may not edit knowledge. */
  onFixAnswer?: () => void
}

export function SourcesSheet({ sources, isOpen, onClose, onFixAnswer }: SourcesSheetProps): ReactNode {
  const { t } = useTranslation('assistant')
  const styles = useStyles()
  return (
    <Sheet title={t('sources.title')} isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        {sources.length === 0 && <Text color="textSecondary">{t('sources.noneDescription')}</Text>}
        {sources.map(source => (
          <View key={source.title + source.excerpt} style={styles.source}>
            <View style={styles.heading}>
              <Icon icon={SOURCE_ICONS[source.kind]} size={16} color="assistant" />
              <Text font="medium" style={styles.title}>{source.title}</Text>
            </View>
            <Text size="secondary" color="textSecondary" selectable>{source.excerpt}</Text>
          </View>
        ))}
        {onFixAnswer && <Button label={t('sources.fixAnswer')} icon={Pencil} variant="secondary" onPress={onFixAnswer} />}
      </View>
    </Sheet>
  )
}
