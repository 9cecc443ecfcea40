import type { ErrorResponse } from '@recado/contracts/errors'
import * as Haptics from 'expo-haptics'
import i18next from 'i18next'
import Toast from 'react-native-toast-message'

import { ApiError } from './api-error'
import { NAMESPACES } from './i18n'

/** Each namespace translates the error codes of its feature under `errors`. `details` fills the placeholders. */
export function translateErrorCode({ code, details }: Pick<ErrorResponse, 'code' | 'details'>): string {
  return i18next.t(`errors.${code}`, { ns: NAMESPACES, defaultValue: i18next.t('common:errors.internal_error'), replace: details })
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error : { code: 'internal_error' })
}

export function showError(error: unknown): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
  Toast.show({ type: 'error', text1: getErrorMessage(error), visibilityTime: 6000 })
}

export function showSuccess(message: string): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 })
}

export function showTip(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 })
}
