import { isStandardCollectField } from '@recado/contracts/assistant-profile'
import type { AssistantAction } from '@recado/contracts/simulator'
import type { TFunction } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import Flag from 'lucide-react-native/icons/flag'
import Tag from 'lucide-react-native/icons/tag'
import User from 'lucide-react-native/icons/user'
import UserPen from 'lucide-react-native/icons/user-pen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  card: { alignSelf: 'flex-end', width: '84%', marginVertical: SPACING.xs, borderWidth: 1, borderColor: colors.separator, borderRadius: RADIUS.lg },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}))

function describeAction(t: TFunction<['simulator', 'assistant']>, action: AssistantAction): { icon: LucideIcon, title: string, description?: string } {
  switch (action.type) {
    case 'saveCustomerField': {
      const field = isStandardCollectField(action.field) ? t(`assistant:fields.${action.field}`) : action.field
      return { icon: UserPen, title: t('actions.saveCustomerField'), description: `${field}: ${action.value}` }
    }
    case 'setCategory':
      return { icon: Tag, title: t('actions.setCategory', { category: action.category }) }
    case 'flag':
      return { icon: Flag, title: t('actions.flag'), description: t(`assistant:reasons.${action.reason}`) }
    case 'handoff':
      return { icon: User, title: t('actions.handoff'), description: t(`assistant:reasons.${action.reason}`) }
  }
}

export function IntendedActions({ actions }: { actions: AssistantAction[] }): ReactNode {
  const { t } = useTranslation(['simulator', 'assistant'])
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <Text size="caption" font="medium" color="textSecondary" style={styles.title}>{t('actions.title')}</Text>
      {actions.map(action => <ListRow key={JSON.stringify(action)} {...describeAction(t, action)} />)}
    </View>
  )
}
