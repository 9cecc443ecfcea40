import type { Conversation } from '@recado/contracts/conversations'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs } })

/** Says why the assistant handed off or flagged a conversation, until a member replies or changes its mode. */
export function HandoffNotice({ conversation: { handoffReason, flagReason, status } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('assistant')
  const reason = handoffReason ?? flagReason
  if (reason === null || reason === 'takeover' || status === 'closed') {
    return null
  }
  return <View style={styles.notice}><Banner tone={flagReason ? 'danger' : 'warning'} message={t(`reasons.${reason}`)} /></View>
}
