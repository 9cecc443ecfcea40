import type { Customer } from '@recado/contracts/customers'
import SquarePen from 'lucide-react-native/icons/square-pen'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/IconButton'
import { CustomerPicker } from '@/features/customers/CustomerPicker'
import { TemplatePicker } from '@/features/templates/TemplatePicker'
import { useIsOffline } from '@/lib/connectivity'
import { showTip } from '@/lib/feedback'

/** Starts a WhatsApp conversation: the member picks a customer and then a template. */
export function ComposeButton({ onOpenChat }: { onOpenChat: (conversationId: string) => void }): ReactNode {
  const { t } = useTranslation(['inbox', 'templates'])
  const isOffline = useIsOffline()
  // Two flags, because the first sheet reports its dismissal after the second has opened.
  const [isCustomerPickerOpen, setIsCustomerPickerOpen] = useState(false)
  const [isTemplatePickerOpen, setIsTemplatePickerOpen] = useState(false)
  const [customer, setCustomer] = useState<Customer>()

  function selectCustomer(selectedCustomer: Customer): void {
    if (!selectedCustomer.phone && !selectedCustomer.externalIds.whatsapp) {
      showTip(t('templates:errors.customer_without_phone'))
      return
    }
    setCustomer(selectedCustomer)
    setIsTemplatePickerOpen(true)
  }

  return (
    <>
      <IconButton icon={SquarePen} label={t('compose')} isDisabled={isOffline} onPress={() => setIsCustomerPickerOpen(true)} />
      <CustomerPicker isOpen={isCustomerPickerOpen} onSelect={selectCustomer} onClose={() => setIsCustomerPickerOpen(false)} />
      {customer && (
        <TemplatePicker customer={customer} isOpen={isTemplatePickerOpen} onSent={message => onOpenChat(message.conversationId)} onClose={() => setIsTemplatePickerOpen(false)} />
      )}
    </>
  )
}
