import type { MaterialIcon, SFSymbolIcon } from 'expo-router/native-tabs'
import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType } from 'react'
import { createContext, use } from 'react'
import type { TextInputProps } from 'react-native'

export interface TokenStore {
  readToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
}

export interface TabDefinition {
  routeName: string
  label: string
  icon: LucideIcon
  /** The system tab bar draws SF Symbols on iOS and Material Symbols on Android. */
  nativeIcon: SFSymbolIcon & MaterialIcon
  badge?: string
  isHidden?: boolean
}

export interface TabNavigatorProps {
  tabs: TabDefinition[]
}

export interface Confirmation {
  title: string
  /** Says what will happen. */
  message: string
  confirmLabel: string
  isDestructive?: boolean
}

/** The capabilities that exist only on a phone. Each entry point supplies its own. */
export interface DeviceServices {
  tokenStore: TokenStore
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>
  SheetTextInput: ComponentType<TextInputProps>
  TabNavigator: ComponentType<TabNavigatorProps>
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null)

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext)
  if (!services) {
    throw new Error('useDeviceServices was called outside the app root')
  }
  return services
}
