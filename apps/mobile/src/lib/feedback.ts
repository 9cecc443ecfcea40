import type { ErrorResponse } from '@recado/contracts/errors'
import * as Haptics from 'expo-haptics'
import i18next from 'i18next'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { ApiError } from './api-error'
import { NAMESPACES } from './i18n'

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 }

/** Each namespace translates the error codes of its feature under `errors`. `details` fills the placeholders. */
export function translateErrorCode({ code, details }: Pick<ErrorResponse, 'code' | 'details'>): string {
  return i18next.t(`errors.${code}`, { ns: NAMESPACES, defaultValue: i18next.t('common:errors.internal_error'), replace: details })
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error : { code: 'internal_error' })
}

function showToast(type: keyof typeof TOAST_DURATIONS_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] })
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(message)
}

export function showError(error: unknown): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
  showToast('error', getErrorMessage(error))
}

export function showSuccess(message: string): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
  showToast('success', message)
}

export function showTip(message: string): void {
  showToast('error', message)
}
