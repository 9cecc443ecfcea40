import type { Conversation } from '@recado/contracts/conversations'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Flag from 'lucide-react-native/icons/flag'
import Sparkles from 'lucide-react-native/icons/sparkles'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Badge } from '@/components/ui/Badge'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { useOutboxStore } from '@/features/outbox/outbox-store'
import { useDurationFormatter } from '@/lib/durations'

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 } })

export function ConversationBadges({ conversation, now }: { conversation: Conversation, now: Date }): ReactNode {
  const { t } = useTranslation('inbox')
  const formatDuration = useDurationFormatter()
  const { mode, category, status, flagReason, unansweredSince } = conversation
  const hasRefusedReply = useOutboxStore(({ entries }) => entries.some(entry => entry.refusal && entry.conversationId === conversation.id))
  return (
    <View style={styles.badges}>
      {mode === 'ai' ? <Badge label={t('modes.ai')} tone="assistant" icon={Sparkles} /> : <Badge label={t('modes.human')} tone="human" icon={User} />}
      {category !== null && <Badge label={category} />}
      {status !== 'open' && <Badge label={t(`statuses.${status}`)} />}
      {flagReason && <Badge label={t('flagged')} tone="danger" icon={Flag} />}
      {hasRefusedReply && <Badge label={t('notSent')} tone="danger" icon={CircleAlert} />}
      {mode === 'human' && unansweredSince !== null && (
        <StatusLabel tone="warning" label={t('waiting', { duration: formatDuration(now.getTime() - Date.parse(unansweredSince)) })} />
      )}
    </View>
  )
}
