import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Placeholder } from '@/components/ui/Placeholder'
import { ScrollContent } from '@/components/ui/ScrollContent'

interface ImportStartViewProps {
  errorMessage?: string
  isReading: boolean
  onChooseFile: () => void
}

export function ImportStartView({ errorMessage, isReading, onChooseFile }: ImportStartViewProps): ReactNode {
  const { t } = useTranslation('customerImport')
  return (
    <Screen header={<StackHeader title={t('title')} isModal />}>
      <ScrollContent>
        <Placeholder icon={FileUp} title={t('introTitle')} description={t('introDescription')} />
        {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
        <Button label={t('chooseFile')} isLoading={isReading} onPress={onChooseFile} />
      </ScrollContent>
    </Screen>
  )
}
