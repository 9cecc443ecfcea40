import type { Media } from '@recado/contracts/media'
import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'

import { useDeviceServices } from '@/device/device-services'
import { getMediaSource } from '@/lib/media-source'

/** Downloads a file and offers it to the other apps, which the phone chooses by its extension. */
export function useShareMedia(): UseMutationResult<void, Error, Media> {
  const { files } = useDeviceServices()
  return useMutation({ mutationFn: ({ id, kind, mime, fileName }: Media) => files.shareFile(getMediaSource(id), fileName ?? `${kind}.${mime.split(/[/;]/)[1]}`) })
}
