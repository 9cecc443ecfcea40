import { formatCalendarDate } from '@recado/contracts/calendar'
import { resolveNoon } from '@recado/contracts/wall-clock'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'
import { useDateFormatter } from '@/lib/dates'
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 56, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  monthButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  month: { flexShrink: 1, textTransform: 'capitalize' },
})

interface AgendaHeaderProps {
  selectedDate: string
  today: string
  isOffline: boolean
  onSelectDate: (date: string) => void
  onCreateEvent: () => void
}

/** The month is a button that opens a date picker. */
export function AgendaHeader({ selectedDate, today, isOffline, onSelectDate, onCreateEvent }: AgendaHeaderProps): ReactNode {
  const { t } = useTranslation(['agenda', 'common'])
  const services = useDeviceServices()
  const { timezone } = useAccount().business
  const { formatDate } = useDateFormatter()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selectedNoon = resolveNoon(selectedDate, timezone)
  const isCurrentYear = selectedDate.slice(0, 4) === today.slice(0, 4)
  const month = formatDate(selectedNoon, isCurrentYear ? 'month' : 'monthYear')
  return (
    <View style={styles.header}>
      <Touchable aria-label={`${month}, ${t('goToDate')}`} style={styles.monthButton} onPress={() => setIsPickerOpen(true)}>
        <Text role="heading" size="title" font="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.header} style={styles.month}>{month}</Text>
        <Icon icon={ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      <Chip label={t('common:today')} onPress={() => onSelectDate(today)} />
      <IconButton icon={Plus} label={t('newEvent')} isFilled isDisabled={isOffline} onPress={onCreateEvent} />
      <services.DatePicker
        title={t('goToDate')}
        mode="date"
        value={selectedNoon}
        timeZone={timezone}
        isOpen={isPickerOpen}
        onChange={instant => onSelectDate(formatCalendarDate(instant, timezone))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  )
}
