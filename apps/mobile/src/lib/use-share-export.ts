import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'

import { useDeviceServices } from '@/device/device-services'

import { getApiFileSource } from './media-source'

/** Downloads a list as CSV and offers it to the other apps. */
export function useShareExport(listName: 'customers' | 'transactions'): UseMutationResult<void, Error, void> {
  const { files } = useDeviceServices()
  return useMutation({ mutationFn: () => files.shareFile(getApiFileSource(`/api/${listName}/export`), `${listName}.csv`) })
}
