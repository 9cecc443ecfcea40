import { createThemedStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens'

/** The frame that text, search and picker controls share. */
export const useInputStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.neutralTint,
  },
  invalidFrame: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: SPACING.md },
}))
