import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileDown from 'lucide-react-native/icons/file-down'
import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/IconButton'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { useIsOffline } from '@/lib/connectivity'
import { useShareExport } from '@/lib/use-share-export'

export function CustomerListActions(): ReactNode {
  const { t } = useTranslation(['crm', 'customers'])
  const isOffline = useIsOffline()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const exportMutation = useShareExport('customers')
  return (
    <>
      <IconButton icon={Ellipsis} label={t('importOrExport')} isDisabled={isOffline || exportMutation.isPending} onPress={() => setIsMenuOpen(true)} />
      <IconButton icon={Plus} label={t('customers:newCustomer')} isFilled isDisabled={isOffline} onPress={() => router.navigate('/customer-editor')} />
      <OptionSheet
        title={t('importOrExport')}
        options={[{ value: 'import', label: t('import'), icon: FileDown }, { value: 'export', label: t('export'), icon: Share }]}
        isOpen={isMenuOpen}
        onSelect={action => action === 'import' ? router.navigate('/customer-import') : exportMutation.mutate()}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )
}
