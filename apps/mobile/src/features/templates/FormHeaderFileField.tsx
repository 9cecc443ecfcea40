import type { MediaHeaderType } from '@recado/contracts/template-content'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FormControlProps } from '@/components/form/form-control'
import { PickerField } from '@/components/ui/PickerField'
import { useIsPermissionRefused } from '@/lib/device-permissions'
import { useUploadFile } from '@/lib/use-upload-file'

import { pickHeaderFile } from './template-mutations'

/** The value is the id of the uploaded file. */
export function FormHeaderFileField<Input extends FieldValues, Output>({ control, name, headerType }: FormControlProps<Input, Output> & { headerType: MediaHeaderType }): ReactNode {
  const { t } = useTranslation(['templates', 'chat', 'common'])
  const uploadFile = useUploadFile()
  const isRefused = useIsPermissionRefused('photos') && headerType === 'image'
  const { field, fieldState } = useController({ control, name })
  const uploadMutation = useMutation({ mutationFn: () => pickHeaderFile(uploadFile, headerType), onSuccess: media => media && field.onChange(media.id) })
  const fileLabel = field.value ? t('replaceFile') : undefined
  return (
    <PickerField
      label={t(`headerTypes.${headerType}`)}
      hint={isRefused ? t('common:permissionTips.photos') : undefined}
      valueLabel={uploadMutation.isPending ? t('chat:uploading') : fileLabel}
      error={fieldState.error?.message}
      isDisabled={isRefused || uploadMutation.isPending}
      onPress={() => uploadMutation.mutate()}
    />
  )
}
