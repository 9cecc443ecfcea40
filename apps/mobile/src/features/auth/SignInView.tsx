import { Image } from 'expo-image'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING } from '@/theme/tokens'

import appIcon from '../../../assets/icon.png'

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginTop: 72, marginBottom: SPACING.sm },
  logo: { width: 64, height: 64, marginBottom: SPACING.lg, borderRadius: RADIUS.xl },
})

interface SignInViewProps {
  title: string
  description: string
}

export function SignInView({ title, description, children }: PropsWithChildren<SignInViewProps>): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <View style={styles.introduction}>
          <Image source={appIcon} style={styles.logo} />
          <Text role="heading" size="title" font="semibold">{title}</Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  )
}
