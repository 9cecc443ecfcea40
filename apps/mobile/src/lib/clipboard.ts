import * as Clipboard from 'expo-clipboard'
import i18next from 'i18next'

import { showSuccess } from './feedback'

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text)
  showSuccess(i18next.t('common:copied'))
}
