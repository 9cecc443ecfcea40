import { MAX_ITEM_IMAGE_COUNT } from '@recado/contracts/catalog'
import { useMutation } from '@tanstack/react-query'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MediaImage } from '@/components/common/MediaImage'
import { Field } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { Spinner } from '@/components/ui/Spinner'
import { Touchable } from '@/components/ui/Touchable'
import { useIsPermissionRefused } from '@/lib/device-permissions'
import { useUploadFile } from '@/lib/use-upload-file'
import { createThemedStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

import { ITEM_IMAGE_MUTATION_KEY, pickItemImage } from './catalog-mutations'
import type { ItemControl } from './item-form'

const useStyles = createThemedStyles(colors => ({
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { width: 88, height: 88, borderRadius: RADIUS.lg },
  addTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.controlBackground },
  removeTarget: { position: 'absolute', top: 0, right: 0, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'flex-end', padding: SPACING.xs },
  removeCircle: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surface },
}))

export function ItemImagesField({ control }: { control: ItemControl }): ReactNode {
  const { t } = useTranslation(['catalog', 'common'])
  const styles = useStyles()
  const uploadFile = useUploadFile()
  const isRefused = useIsPermissionRefused('photos')
  const { field: { value: imageKeys, onChange } } = useController({ control, name: 'imageKeys' })
  const uploadMutation = useMutation({
    mutationKey: ITEM_IMAGE_MUTATION_KEY,
    mutationFn: pickItemImage,
    onSuccess: imageKey => imageKey && onChange([...imageKeys, imageKey]),
  })

  function renderImage(imageKey: string, index: number): ReactNode {
    const otherKeys = imageKeys.filter(key => key !== imageKey)
    return (
      <View key={imageKey}>
        <Touchable aria-label={t('makeCover', { position: index + 1 })} onPress={() => onChange([imageKey, ...otherKeys])}>
          <MediaImage mediaId={imageKey} style={styles.tile} />
        </Touchable>
        <Touchable aria-label={t('removePhoto', { position: index + 1 })} style={styles.removeTarget} onPress={() => onChange(otherKeys)}>
          <View style={styles.removeCircle}><Icon icon={X} size={14} /></View>
        </Touchable>
      </View>
    )
  }

  return (
    <Field label={t('photos')} hint={isRefused ? t('common:permissionTips.photos') : t('photosHint', { maxCount: MAX_ITEM_IMAGE_COUNT })}>
      <View style={styles.images}>
        {imageKeys.map(renderImage)}
        {!isRefused && imageKeys.length < MAX_ITEM_IMAGE_COUNT && (
          <Touchable aria-label={t('addPhoto')} disabled={uploadMutation.isPending} style={[styles.tile, styles.addTile]} onPress={() => uploadMutation.mutate(uploadFile)}>
            {uploadMutation.isPending ? <Spinner /> : <Icon icon={ImagePlus} size={24} color="textSecondary" />}
          </Touchable>
        )}
      </View>
    </Field>
  )
}
