import type { Onboarding, OnboardingStep } from '@recado/contracts/onboarding'
import { ONBOARDING_STEPS } from '@recado/contracts/onboarding'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: SPACING.xs, borderRadius: RADIUS.lg, backgroundColor: colors.neutralTint },
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}))

interface OnboardingViewProps {
  steps: Onboarding['steps']
  onOpenStep: (step: OnboardingStep) => void
}

export function OnboardingView({ steps, onOpenStep }: OnboardingViewProps): ReactNode {
  const { t } = useTranslation('onboarding')
  const styles = useStyles()
  const doneCount = ONBOARDING_STEPS.filter(step => steps[step]).length
  const nextStep = ONBOARDING_STEPS.find(step => !steps[step])
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text role="heading" font="semibold" style={styles.title}>{t('title')}</Text>
          <Text size="secondary" color="textSecondary">{t('progress', { doneCount, stepCount: ONBOARDING_STEPS.length })}</Text>
        </View>
        <ProgressBar label={t('title')} fraction={doneCount / ONBOARDING_STEPS.length} />
      </View>
      {ONBOARDING_STEPS.map(step => (
        <ListRow
          key={step}
          title={t(`steps.${step}`)}
          description={step === nextStep ? t(`descriptions.${step}`) : undefined}
          value={steps[step] ? t('done') : undefined}
          leading={steps[step] ? <Icon icon={CircleCheck} color="success" /> : <Icon icon={Circle} color="textSecondary" />}
          onPress={() => onOpenStep(step)}
        />
      ))}
    </View>
  )
}
