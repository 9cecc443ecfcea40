import type { Conversation, ConversationUpdate } from '@recado/contracts/conversations'
import { CONVERSATION_STATUSES } from '@recado/contracts/conversations'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Tag from 'lucide-react-native/icons/tag'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, ChipRow } from '@/components/ui/Chip'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { BookingChip } from '@/features/events/BookingChip'
import { SalesChips } from '@/features/sales/SalesChips'

interface ChatActionsProps {
  conversation: Conversation
  categories: string[]
  onUpdate: (update: ConversationUpdate) => void
  onUseTemplate: () => void
  onOpenCustomer: () => void
}

export function ChatActions({ conversation, categories, onUpdate, onUseTemplate, onOpenCustomer }: ChatActionsProps): ReactNode {
  const { t } = useTranslation(['chat', 'inbox', 'templates'])
  const [openSheet, setOpenSheet] = useState<'category' | 'status'>()
  return (
    <>
      <ChipRow>
        <SalesChips conversation={conversation}>
          <BookingChip conversation={conversation} />
        </SalesChips>
        <Chip label={t('setCategory')} icon={Tag} onPress={() => setOpenSheet('category')} />
        <Chip label={t('statusChip', { status: t(`inbox:statuses.${conversation.status}`) })} icon={CircleDot} onPress={() => setOpenSheet('status')} />
        {conversation.channel.kind === 'whatsapp' && <Chip label={t('templates:title')} icon={LayoutTemplate} onPress={onUseTemplate} />}
        <Chip label={t('customerDetails')} icon={User} onPress={onOpenCustomer} />
      </ChipRow>
      <OptionSheet
        title={t('setCategory')}
        options={[...categories.map(category => ({ value: category, label: category })), { value: null, label: t('noCategory') }]}
        selectedValue={conversation.category}
        isOpen={openSheet === 'category'}
        onSelect={category => onUpdate({ category })}
        onClose={() => setOpenSheet(undefined)}
      />
      <OptionSheet
        title={t('inbox:filters.status')}
        options={CONVERSATION_STATUSES.map(status => ({ value: status, label: t(`inbox:statuses.${status}`), description: t(`statusDescriptions.${status}`) }))}
        selectedValue={conversation.status}
        isOpen={openSheet === 'status'}
        onSelect={status => onUpdate({ status })}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  )
}
