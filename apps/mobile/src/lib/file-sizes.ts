import { MEGABYTE } from '@recado/contracts/media'
import { useTranslation } from 'react-i18next'

const KILOBYTE = 1024

/** Returns a function that writes a size as "12 KB" or "1.5 MB". */
export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const { t } = useTranslation()

  return sizeBytes => sizeBytes < MEGABYTE
    ? t('fileSizes.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('fileSizes.megabytes', { size: Math.round(10 * sizeBytes / MEGABYTE) / 10 })
}
