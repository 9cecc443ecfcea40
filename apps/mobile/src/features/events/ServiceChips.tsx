import type { Item } from '@recado/contracts/catalog'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip, ChipRow } from '@/components/ui/Chip'
import { SPACING } from '@/theme/tokens'

import type { EventForm } from './event-form'

const styles = StyleSheet.create({ chips: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.md, marginBottom: -SPACING.sm } })

/** The catalog's services, each of which fills in the title and duration. */
export function ServiceChips({ form, services, selectedService }: { form: EventForm, services: Item[], selectedService: Item | undefined }): ReactNode {
  function selectService({ name, durationMin }: Item): void {
    form.setValue('title', name, { shouldDirty: true, shouldValidate: true })
    if (durationMin !== null) {
      form.setValue('durationMin', durationMin)
    }
  }

  return (
    <View style={styles.chips}>
      <ChipRow>
        {services.map(service => <Chip key={service.id} label={service.name} isSelected={service === selectedService} onPress={() => selectService(service)} />)}
      </ChipRow>
    </View>
  )
}
