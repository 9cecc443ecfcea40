import type { ComponentProps, ReactNode } from 'react'
import { use } from 'react'
import { TextInput as NativeTextInput } from 'react-native'

import { useDeviceServices } from '@/device/device-services'
import { createThemedStyles, useColors } from '@/theme/theme'
import { FONT_FAMILIES, MAX_FONT_SCALES, MIN_TOUCH_SIZE, SPACING, TEXT_SIZES } from '@/theme/tokens'

import { IsInsideSheetContext } from './sheet-context'

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.body.fontSize,
  },
}))

export type TextInputProps = ComponentProps<typeof NativeTextInput>

/** An input without a frame. Inside a sheet it uses the input that moves the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const services = useDeviceServices()
  const inputProps = { ...props, maxFontSizeMultiplier: MAX_FONT_SCALES.content, placeholderTextColor: colors.textSecondary, style: [styles.input, style] }
  return use(IsInsideSheetContext) ? <services.SheetTextInput {...inputProps} /> : <NativeTextInput {...inputProps} />
}
