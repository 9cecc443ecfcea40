import type { AssistantRequirement } from '@recado/contracts/assistant-profile'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})

interface RequirementLinksProps {
  /** Undefined until they have loaded. */
  missingRequirements?: AssistantRequirement[]
  onOpen: (requirement: AssistantRequirement) => void
}

export function RequirementLinks({ missingRequirements, onOpen }: RequirementLinksProps): ReactNode {
  const { t } = useTranslation('assistant')
  if (!missingRequirements) {
    return null
  }
  const isReady = missingRequirements.length === 0
  return (
    <View style={styles.content}>
      <StatusLabel label={t(isReady ? 'requirements.met' : 'requirements.missing')} tone={isReady ? 'success' : 'warning'} />
      <View style={styles.links}>
        {missingRequirements.map(requirement => <Chip key={requirement} icon={Plus} label={t(`requirements.${requirement}`)} onPress={() => onOpen(requirement)} />)}
      </View>
    </View>
  )
}
