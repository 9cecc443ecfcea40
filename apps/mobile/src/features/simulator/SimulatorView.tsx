import type { FlashListRef } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import type { ReactNode } from 'react'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { Placeholder } from '@/components/ui/Placeholder'
import { Composer } from '@/features/chat/composer/Composer'
import { useEndAnchor } from '@/features/chat/use-end-anchor'
import type { ComposedMessage } from '@/features/outbox/use-queue-message'
import { useIsOffline } from '@/lib/connectivity'
import { SPACING } from '@/theme/tokens'

import { ExchangeBubbles } from './ExchangeBubbles'
import type { Exchange } from './exchanges'

const SUGGESTION_KEYS = ['suggestions.hours', 'suggestions.booking', 'suggestions.prices', 'suggestions.person'] as const
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 }

const styles = StyleSheet.create({
  body: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})

interface SimulatorViewProps {
  exchanges: Exchange[]
  isReplying: boolean
  onSend: (message: ComposedMessage) => Promise<void>
  onRetry: (exchange: Exchange) => void
  onReset: () => void
}

export function SimulatorView({ exchanges, isReplying, onSend, onRetry, onReset }: SimulatorViewProps): ReactNode {
  const { t } = useTranslation('simulator')
  const isOffline = useIsOffline()
  const listRef = useRef<FlashListRef<Exchange>>(null)
  const anchorProps = useEndAnchor(listRef)
  const resetButton = <Button label={t('reset')} variant="secondary" isCompact isDisabled={exchanges.length === 0} onPress={onReset} />
  return (
    <Screen header={<StackHeader title={t('title')} actions={resetButton} />}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {exchanges.length === 0 && (
          <>
            <ScrollView contentContainerStyle={styles.emptyContent}>
              <Placeholder icon={FlaskConical} title={t('emptyTitle')} description={t('emptyDescription')} />
            </ScrollView>
            <ChipRow>
              {SUGGESTION_KEYS.map(key => <Chip key={key} label={t(key)} isDisabled={isOffline} onPress={() => onSend({ text: t(key) })} />)}
            </ChipRow>
          </>
        )}
        {exchanges.length > 0 && (
          <FlashList
            {...anchorProps}
            ref={listRef}
            data={exchanges}
            keyExtractor={exchange => exchange.id}
            renderItem={({ item }) => <ExchangeBubbles exchange={item} onRetry={() => onRetry(item)} />}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          />
        )}
        <Composer draftKey="simulator" channelKind="whatsapp" canSend={!isReplying && !isOffline} onSend={onSend} />
      </KeyboardAvoidingView>
    </Screen>
  )
}
