import * as Linking from 'expo-linking'
import i18next from 'i18next'

import { showTip } from './feedback'

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showTip(i18next.t('common:linkFailed')))
}
