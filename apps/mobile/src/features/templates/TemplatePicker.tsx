import type { Customer } from '@recado/contracts/customers'
import type { Message } from '@recado/contracts/messages'
import type { Template, TemplateMessageInput } from '@recado/contracts/templates'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/ui/Sheet'
import { getCustomerName } from '@/lib/customer-name'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'

import { SendableTemplateList } from './SendableTemplateList'
import { sendTemplateMessage } from './template-mutations'
import { TemplateMessageForm } from './TemplateMessageForm'

interface TemplatePickerProps {
  customer: Customer
  /** Restricts the templates to one WhatsApp number. */
  channelId?: string
  onSent?: (message: Message) => void
  onClose: () => void
}

/** Its state is discarded when the sheet closes. */
function PickerContent({ customer, channelId, onSent, onClose }: TemplatePickerProps): ReactNode {
  const [template, setTemplate] = useState<Template>()
  const addIdempotencyKey = useIdempotencyKey()
  const sendMutation = useMutation({
    mutationFn: (input: TemplateMessageInput) => sendTemplateMessage(addIdempotencyKey(input)),
    onSuccess(message) {
      onClose()
      onSent?.(message)
    },
  })
  if (!template) {
    return <SendableTemplateList channelId={channelId} onSelect={setTemplate} onLeave={onClose} />
  }
  return <TemplateMessageForm template={template} customerId={customer.id} onSubmit={sendMutation.mutateAsync} onBack={() => setTemplate(undefined)} />
}

/** Picks an approved template, fills it in and sends it to the customer. */
export function TemplatePicker({ isOpen, ...props }: TemplatePickerProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('templates')
  return (
    <Sheet title={t('pickerTitle', { name: getCustomerName(props.customer) })} isOpen={isOpen} isFullHeight hasOwnGestures onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  )
}
