import { ExpoRoot } from 'expo-router'
import type { ComponentProps, ComponentType } from 'react'

import type { DeviceServices } from '@/device/device-services'
import { DeviceServicesContext } from '@/device/device-services'
import { setApiUrl } from '@/lib/api-client'
import { initializeI18n } from '@/lib/i18n'

interface AppRootOptions {
  apiUrl: string
  services: DeviceServices
  /** The modules under `app/`. */
  routeContext: ComponentProps<typeof ExpoRoot>['context']
}

/** Every entry point renders the same app and differs only in these options. */
export function createAppRoot({ apiUrl, services, routeContext }: AppRootOptions): ComponentType<{ location?: string }> {
  setApiUrl(apiUrl)
  initializeI18n()

  return function AppRoot({ location }) {
    return (
      <DeviceServicesContext value={services}>
        <ExpoRoot context={routeContext} location={location} />
      </DeviceServicesContext>
    )
  }
}
