import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ToastConfig } from 'react-native-toast-message'
import Toast from 'react-native-toast-message'

import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.textPrimary,
  },
  message: { flexShrink: 1 },
}))

function ToastMessage({ message, isError }: { message?: string, isError?: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color="surface" />
      <Text color="surface" style={styles.message}>{message}</Text>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
}

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={top + SPACING.sm} />
}
