import Copy from 'lucide-react-native/icons/copy'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Share } from 'react-native'

import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { copyText } from '@/lib/clipboard'
import { showError } from '@/lib/feedback'
import { openLink } from '@/lib/open-link'

export function ShareActions({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('payments')
  return (
    <Section>
      <ListRow title={t('copy')} icon={Copy} accessory={false} onPress={() => copyText(url)} />
      <ListRow title={t('share')} icon={Share2} accessory={false} onPress={() => Share.share({ message: url }).catch(showError)} />
      <ListRow title={t('open')} icon={ExternalLink} accessory={false} onPress={() => openLink(url)} />
    </Section>
  )
}
