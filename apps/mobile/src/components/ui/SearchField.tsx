import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/theme/tokens'

import { Icon } from './Icon'
import { useInputStyles } from './input-styles'
import { TextInput } from './TextInput'
import { Touchable } from './Touchable'

const styles = StyleSheet.create({ frame: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs, borderWidth: 0 } })

interface SearchFieldProps {
  placeholder: string
  value: string
  onChange: (value: string) => void
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  const inputStyles = useInputStyles()
  return (
    <View style={[inputStyles.frame, styles.frame]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput role="searchbox" aria-label={placeholder} placeholder={placeholder} value={value} maxLength={100} autoCorrect={false} enterKeyHint="search" onChangeText={onChange} />
      {value !== '' && (
        <Touchable aria-label={t('clearSearch')} hitSlop={13} onPress={() => onChange('')}>
          <Icon icon={X} size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  )
}
