import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip, ChipRow } from '@/components/ui/Chip'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ chips: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.md, marginBottom: -SPACING.sm } })

interface ServiceChipsProps {
  services: Item[]
  selectedService: Item | undefined
  onSelect: (service: Item) => void
}

export function ServiceChips({ services, selectedService, onSelect }: ServiceChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      <ChipRow>
        {services.map(service => <Chip key={service.id} label={service.name} isSelected={service === selectedService} onPress={() => onSelect(service)} />)}
      </ChipRow>
    </View>
  )
}
