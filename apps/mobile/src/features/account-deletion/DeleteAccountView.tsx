import { normalizeText } from '@recado/contracts/text'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import LogOut from 'lucide-react-native/icons/log-out'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { TextField } from '@/components/ui/TextField'
import { useIsOffline } from '@/lib/connectivity'

interface DeleteAccountViewProps {
  businessName: string
  isDeleting: boolean
  onExportCustomers: () => void
  onExportTransactions: () => void
  onDelete: () => void
}

export function DeleteAccountView({ businessName, isDeleting, onExportCustomers, onExportTransactions, onDelete }: DeleteAccountViewProps): ReactNode {
  const { t } = useTranslation('accountDeletion')
  const isOffline = useIsOffline()
  const [typedName, setTypedName] = useState('')
  const isConfirmed = normalizeText(typedName.trim()) === normalizeText(businessName)
  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <ScrollContent>
        <Section title={t('effects.title')}>
          <ListRow icon={Unplug} title={t('effects.channels')} />
          <ListRow icon={CalendarX} title={t('effects.cancellations')} />
          <ListRow icon={LogOut} title={t('effects.team')} />
          <ListRow icon={Trash} title={t('effects.data')} />
        </Section>
        <Section title={t('exports')}>
          <ListRow icon={Share} title={t('exportCustomers')} accessory={false} onPress={onExportCustomers} />
          <ListRow icon={Share} title={t('exportTransactions')} accessory={false} onPress={onExportTransactions} />
        </Section>
        <Section isPadded>
          <TextField label={t('confirmation', { businessName })} value={typedName} autoCorrect={false} onChangeText={setTypedName} />
          <Button label={t('confirm')} variant="danger" isLoading={isDeleting} isDisabled={!isConfirmed || isOffline} onPress={onDelete} />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
