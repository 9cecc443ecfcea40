import { MAX_VIDEO_LINK_LENGTH } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FormControlProps } from '@/components/form/form-control'
import { FormTextField } from '@/components/form/FormTextField'

export function VideoLinkField<Input extends FieldValues, Output>(props: FormControlProps<Input, Output>): ReactNode {
  const { t } = useTranslation('agenda')
  return <FormTextField {...props} label={t('fields.videoLink')} placeholder="https://" inputMode="url" autoCapitalize="none" autoCorrect={false} maxLength={MAX_VIDEO_LINK_LENGTH} />
}
