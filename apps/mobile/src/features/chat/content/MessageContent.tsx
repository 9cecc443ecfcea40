import type { Message } from '@recado/contracts/messages'
import MapPin from 'lucide-react-native/icons/map-pin'
import ShoppingCart from 'lucide-react-native/icons/shopping-cart'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/ui/Text'
import { openLink } from '@/lib/open-link'

import { ButtonLabels } from './ButtonLabels'
import { ContentTile } from './ContentTile'
import { LinkedText } from './LinkedText'
import { MediaContent } from './MediaContent'
import { TemplateText } from './TemplateText'

const FINAL_PAYMENT_URL_PATTERN = /\shttps?:\/\/[^\s/]+\/pay\/[\w-]+$/

/** In the assistant's message, the card below the text stands for the payment link that ends it. */
function getDisplayText({ author, cards, text }: Message): string | null {
  return text && author === 'assistant' && cards.length > 0 ? text.replace(FINAL_PAYMENT_URL_PATTERN, '') : text
}

export function MessageContent({ message, onRetry }: { message: Message, onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['chat', 'inbox'])
  const { type, details: { location, contacts, template, buttons } } = message
  const text = getDisplayText(message)
  const label = t(`inbox:messageTypes.${type}`)

  if (type === 'unsupported' || type === 'deleted' || type === 'reaction') {
    return <Text color="textSecondary">{t(`placeholders.${type}`, { emoji: text })}</Text>
  }
  if (type === 'cart') {
    return <ContentTile icon={ShoppingCart} title={label} description={text} />
  }
  if (location) {
    const mapUrl = `https://www.google.com/maps/search/?api=1&query=${location.latitude},${location.longitude}`
    return <ContentTile icon={MapPin} title={label} description={text} onPress={() => openLink(mapUrl)} />
  }
  if (contacts) {
    return contacts.map(({ name, phones, emails }) => {
      const description = [...phones, ...emails].join('\n')
      const phone = phones[0]?.replaceAll(/[^\d+]/g, '')
      return <ContentTile key={name + description} icon={User} title={name || label} description={description} onPress={phone ? () => openLink(`tel:${phone}`) : undefined} />
    })
  }
  return (
    <>
      {/* The key resets the player and the viewer when the list recycles this row. */}
      {message.mediaStatus && <MediaContent key={message.id} message={message} onRetry={onRetry} />}
      {template ? <TemplateText content={template} /> : text !== null && <LinkedText text={text} />}
      {buttons && !template && <ButtonLabels buttons={buttons.map(({ title }) => ({ type: 'quick_reply', text: title }))} />}
    </>
  )
}
