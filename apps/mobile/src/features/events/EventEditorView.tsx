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

import type { EventFormOutput, EventFormValues } from './event-form'
import { eventFormSchema } from './event-form'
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
  onSubmit: (submission: EventSubmission) => Promise<AgendaEvent>
  onSaved: (event: AgendaEvent) => void
}

export function EventEditorView({ defaultValues, isNew, isCustomerFixed, hours, services, providers, overlap, outage, onSubmit, ...editorProps }: EventEditorViewProps): ReactNode {
  const { t } = useTranslation('agenda')
  const form = useSchemaForm(eventFormSchema, defaultValues)
  const [initialStartAt] = useState(defaultValues.startAt)
  const { control } = form
  const [title, type, customerId] = useWatch({ control, name: ['title', 'type', 'customerId'] })
  const typeOptions = EVENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }))
  const selectedService = services.find(service => service.name === title)

  function submitValues(values: EventFormOutput): Promise<AgendaEvent> {
    return onSubmit({ ...values, isMoved: values.startAt !== initialStartAt })
  }

  return (
    <EditorScreen {...editorProps} title={t(isNew ? 'newEvent' : 'editEvent')} form={form} isSubmitDisabled={outage !== undefined} onSubmit={submitValues}>
      <FormTextField control={control} name="title" label={t('fields.title')} maxLength={MAX_EVENT_TITLE_LENGTH} />
      {isNew && services.length > 0 && <ServiceChips form={form} services={services} selectedService={selectedService} />}
      <FormSelectField control={control} name="type" label={t('fields.type')} hint={type === 'other' ? t('otherTypeHint') : undefined} options={typeOptions} />
      <RemovableField label={t('removeCustomer')} canRemove={customerId !== null && !isCustomerFixed} onRemove={() => form.setValue('customerId', null, { shouldDirty: true })}>
        <FormCustomerField control={control} name="customerId" isDisabled={isCustomerFixed} />
      </RemovableField>
      <TimeFields form={form} hours={hours} />
      <VenueFields form={form} defaultValues={defaultValues} />
      {isNew && providers && <PrepayFields form={form} providers={providers} service={selectedService} onProviderChange={outage?.clear} />}
      {overlap && <OverlapNotice form={form} overlap={overlap} />}
      {outage && <Banner tone="warning" message={outage.message} />}
    </EditorScreen>
  )
}
