import i18next from 'i18next'
import { Alert } from 'react-native'

import type { Confirmation } from './device-services'

export function showConfirmationAlert({ title, message, confirmLabel, isDestructive }: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: i18next.t('common:goBack'), style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ], { cancelable: true, onDismiss: () => resolve(false) })
  })
}
