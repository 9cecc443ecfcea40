import type { Notification } from '@recado/contracts/notifications'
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

/** A file on the phone. */
export interface LocalFile {
  uri: string
  name: string
  mimeType?: string
  sizeBytes?: number
}

export interface RemoteFile {
  uri: string
  headers: Record<string, string>
}

/** A local or a remote file. */
export type AudioFile = Pick<RemoteFile, 'uri'> & Partial<RemoteFile>

export interface FileUpload {
  url: string
  file: LocalFile
  headers: Record<string, string>
  /** Further fields of the multipart form, beside `file`. */
  fields: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

export interface FileServices {
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number, body: string }>
  /** The source that expo-audio plays. The phone's player streams with the session's headers, which a browser's cannot send. */
  resolveAudioFile: (file: AudioFile) => Promise<AudioFile>
  /** Downloads a file and offers it to other apps. */
  shareFile: (source: RemoteFile, fileName: string) => Promise<void>
}

/** Copies of queued attachments that outlast the app's process. A key is looked up each time, because an iOS update moves the directory. */
export interface OutboxFiles {
  saveFile: (key: string, sourceUri: string) => Promise<void>
  findFileUri: (key: string) => string | undefined
  deleteFile: (key: string) => void
}

export interface ScheduledNotification extends Notification {
  showAt: Date
}

export interface LocalNotifications {
  requestPermission: () => Promise<boolean>
  showNotification: (notification: Notification) => Promise<void>
  /** Replaces a scheduled notification with the same key. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>
  cancelScheduledNotification: (key: string) => Promise<void>
  cancelAllNotifications: () => Promise<void>
  /** Reports the `path` of each tapped notification, including the one that started the app. */
  subscribeToTaps: (listener: (path: string) => void) => () => void
}

export interface ImageViewerProps {
  source: RemoteFile
  onClose: () => void
}

export interface DatePickerProps {
  title: string
  mode: 'date' | 'time'
  value: Date
  timeZone: string
  isOpen: boolean
  onChange: (value: Date) => void
  onClose: () => void
}

/** The capabilities that exist only on a phone. Each entry point supplies its own. */
export interface DeviceServices {
  tokenStore: TokenStore
  files: FileServices
  notifications: LocalNotifications
  outboxFiles: OutboxFiles
  /** Opens `url` in the system browser. Resolves to the full address at which it reached `returnUrl`, or to null when it was closed. */
  openBrowserLogin: (url: string, returnUrl: string) => Promise<string | null>
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>
  DatePicker: ComponentType<DatePickerProps>
  ImageViewer: ComponentType<ImageViewerProps>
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
