import { MAX_EVENT_LOCATION_LENGTH } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/form/FormTextField'

import type { EventForm, EventFormValues } from './event-form'
import { VideoLinkField } from './VideoLinkField'

/** The field that suits the event's type. The other also shows while it has text, so that nothing hidden is saved. */
export function VenueFields({ form: { control }, defaultValues }: { form: EventForm, defaultValues: EventFormValues }): ReactNode {
  const { t } = useTranslation('agenda')
  const [type, location, videoLink] = useWatch({ control, name: ['type', 'location', 'videoLink'] })
  const hasLocationField = type !== 'consultation' || Boolean(location || defaultValues.location)
  const hasVideoLinkField = type === 'consultation' || Boolean(videoLink || defaultValues.videoLink)
  return (
    <>
      {hasLocationField && <FormTextField control={control} name="location" label={t('fields.location')} maxLength={MAX_EVENT_LOCATION_LENGTH} />}
      {hasVideoLinkField && <VideoLinkField control={control} name="videoLink" />}
    </>
  )
}
