import type { BusinessHours } from '@recado/contracts/business-hours'
import type { Item } from '@recado/contracts/catalog'
import type { AgendaEvent, OverlapDetails } from '@recado/contracts/events'
import { EVENT_TYPES, MAX_EVENT_TITLE_LENGTH } from '@recado/contracts/events'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import { RemovableField } from '@/components/form/RemovableField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Banner } from '@/components/ui/Banner'
import { FormCustomerField } from '@/features/customers/FormCustomerField'
import type { ProviderOutage } from '@/features/payments/use-provider-outage'
import { useAccount } from '@/lib/account-context'

import type { EventFormOutput, EventFormValues } from './event-form'
import { eventFormSchema, getDefaultPrepayAmount } from './event-form'
import { OverlapNotice } from './OverlapNotice'
import { PrepayFields } from './PrepayFields'
import { ServiceChips } from './ServiceChips'
import { TimeFields } from './TimeFields'
import { VenueFields } from './VenueFields'

export type EventSubmission = EventFormOutput & { isMoved: boolean }

interface EventEditorViewProps {
  defaultValues: EventFormValues
  isNew: boolean
  isCustomerFixed: boolean
  hours: BusinessHours | undefined
  services: Item[]
  providers: PaymentProviderKind[] | undefined
  overlap: OverlapDetails | undefined
  outage: ProviderOutage | undefined
  /** Absent for members who cannot connect a provider. */
  onOpenProviders?: () => void
  onSubmit: (submission: EventSubmission) => Promise<AgendaEvent>
  onSaved: (event: AgendaEvent) => void
}

export function EventEditorView({ defaultValues, isNew, isCustomerFixed, hours, services, providers, overlap, outage, onOpenProviders, onSubmit, ...editorProps }: EventEditorViewProps): ReactNode {
  const { t } = useTranslation('agenda')
  const { currency } = useAccount().business
  const form = useSchemaForm(eventFormSchema, defaultValues)
  const [initialStartAt] = useState(defaultValues.startAt)
  const { control } = form
  const [title, type, customerId] = useWatch({ control, name: ['title', 'type', 'customerId'] })
  const typeOptions = EVENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }))
  const selectedService = services.find(service => service.name === title)

  function applyService(service: Item): void {
    const provider = form.getValues('provider') ?? providers?.[0]
    form.setValue('title', service.name, { shouldDirty: true })
    form.setValue('type', service.isOnline ? 'consultation' : 'appointment')
    form.setValue('durationMin', service.durationMin ?? form.getValues('durationMin'))
    form.setValue('location', service.isOnline ? '' : service.location ?? '')
    form.setValue('videoLink', service.isOnline ? service.videoLink ?? '' : '')
    form.setValue('prepayAmount', service.isPrepaid && provider ? getDefaultPrepayAmount(service, currency) : null)
    form.setValue('provider', provider)
    form.clearErrors()
  }

  function submitValues(values: EventFormOutput): Promise<AgendaEvent> {
    return onSubmit({ ...values, isMoved: values.startAt !== initialStartAt })
  }

  return (
    <EditorScreen {...editorProps} title={t(isNew ? 'newEvent' : 'editEvent')} form={form} isSubmitDisabled={outage !== undefined} onSubmit={submitValues}>
      <FormTextField control={control} name="title" label={t('fields.title')} maxLength={MAX_EVENT_TITLE_LENGTH} />
      {isNew && services.length > 0 && <ServiceChips services={services} selectedService={selectedService} onSelect={applyService} />}
      <FormSelectField control={control} name="type" label={t('fields.type')} hint={type === 'other' ? t('otherTypeHint') : undefined} options={typeOptions} />
      <RemovableField label={t('removeCustomer')} canRemove={customerId !== null && !isCustomerFixed} onRemove={() => form.setValue('customerId', null, { shouldDirty: true })}>
        <FormCustomerField control={control} name="customerId" isDisabled={isCustomerFixed} />
      </RemovableField>
      <TimeFields form={form} hours={hours} />
      <VenueFields form={form} defaultValues={defaultValues} />
      {isNew && providers && <PrepayFields form={form} providers={providers} service={selectedService} onProviderChange={outage?.clear} onOpenProviders={onOpenProviders} />}
      {overlap && <OverlapNotice form={form} overlap={overlap} />}
      {outage && <Banner tone="warning" message={outage.message} />}
    </EditorScreen>
  )
}
