import type { AgendaEvent, RequestedStatus } from '@recado/contracts/events'
import { canRequestStatus } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ButtonProps } from '@/components/ui/Button'
import { Button } from '@/components/ui/Button'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } })

export interface EventActionProps {
  areActionsDisabled: boolean
  onEdit: () => void
  onRequestStatus: (status: RequestedStatus) => void
}

export function EventActions({ event, areActionsDisabled, onEdit, onRequestStatus }: EventActionProps & { event: AgendaEvent }): ReactNode {
  const { t } = useTranslation('agenda')
  const actions: { status: RequestedStatus, variant: ButtonProps['variant'] }[] = [
    { status: 'done', variant: event.needsNewTime ? 'secondary' : 'primary' },
    { status: 'confirmed', variant: 'secondary' },
    { status: 'cancelled', variant: 'danger' },
  ]
  return (
    <View style={styles.actions}>
      {event.needsNewTime && <Button label={t('chooseNewTime')} isDisabled={areActionsDisabled} onPress={onEdit} />}
      {actions.filter(({ status }) => canRequestStatus(event, status)).map(({ status, variant }) => (
        <Button key={status} label={t(`actions.${status}.label`)} variant={variant} isDisabled={areActionsDisabled} onPress={() => onRequestStatus(status)} />
      ))}
    </View>
  )
}
