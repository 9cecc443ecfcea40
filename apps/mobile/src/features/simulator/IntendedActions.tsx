import { isStandardCollectField } from '@recado/contracts/assistant-profile'
import { isPositiveAmount } from '@recado/contracts/money'
import type { AssistantAction } from '@recado/contracts/simulator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Flag from 'lucide-react-native/icons/flag'
import ImageIcon from 'lucide-react-native/icons/image'
import Link from 'lucide-react-native/icons/link'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Tag from 'lucide-react-native/icons/tag'
import User from 'lucide-react-native/icons/user'
import UserPen from 'lucide-react-native/icons/user-pen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { useDateFormatter } from '@/lib/dates'
import { useMoneyFormatter } from '@/lib/money'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  card: { alignSelf: 'flex-end', width: '84%', marginVertical: SPACING.xs, borderWidth: 1, borderColor: colors.separator, borderRadius: RADIUS.lg },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}))

function PaymentLinkRow({ amount }: { amount: string }): ReactNode {
  const { t } = useTranslation('simulator')
  const formatAmount = useMoneyFormatter()
  return <ListRow icon={Link} title={t('actions.sendPaymentLink', { amount: formatAmount(amount) })} />
}

function ActionRows({ action }: { action: AssistantAction }): ReactNode {
  const { t } = useTranslation(['simulator', 'assistant'])
  const { formatDate } = useDateFormatter()
  switch (action.type) {
    case 'saveCustomerField': {
      const field = isStandardCollectField(action.field) ? t(`assistant:fields.${action.field}`) : action.field
      return <ListRow icon={UserPen} title={t('actions.saveCustomerField')} description={`${field}: ${action.value}`} />
    }
    case 'setCategory':
      return <ListRow icon={Tag} title={t('actions.setCategory', { category: action.category })} />
    case 'sendItemImage':
      return <ListRow icon={ImageIcon} title={t('actions.sendItemImage')} description={action.itemName} />
    case 'createBooking':
      return (
        <>
          <ListRow
            icon={CalendarDays}
            title={t(action.prepayAmount ? 'actions.holdBooking' : 'actions.createBooking', { title: action.title })}
            description={formatDate(action.startAt, 'dateTime')}
          />
          {action.prepayAmount !== null && <PaymentLinkRow amount={action.prepayAmount} />}
        </>
      )
    case 'createOrder':
      return (
        <>
          <ListRow icon={ShoppingBag} title={t('actions.createOrder')} description={action.description} />
          {isPositiveAmount(action.total) && <PaymentLinkRow amount={action.total} />}
        </>
      )
    case 'flag':
      return <ListRow icon={Flag} title={t('actions.flag')} description={t(`assistant:reasons.${action.reason}`)} />
    case 'handoff':
      return <ListRow icon={User} title={t('actions.handoff')} description={t(`assistant:reasons.${action.reason}`)} />
  }
}

export function IntendedActions({ actions }: { actions: AssistantAction[] }): ReactNode {
  const { t } = useTranslation('simulator')
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <Text size="caption" font="medium" color="textSecondary" style={styles.title}>{t('actions.title')}</Text>
      {actions.map(action => <ActionRows key={JSON.stringify(action)} action={action} />)}
    </View>
  )
}
