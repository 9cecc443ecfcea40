export const LIGHT_COLORS = {
  surface: '#ffffff',
  surfaceSecondary: '#f5f5f5',
  controlBackground: '#ebebeb',
  textPrimary: '#262626',
  textSecondary: '#666666',
  separator: 'rgba(0, 0, 0, 0.08)',
  assistant: '#6d28d9',
  assistantTint: '#f3effe',
  human: '#1d4ed8',
  humanTint: '#ebf2fe',
  success: '#047857',
  successTint: '#e7f8f2',
  warning: '#92400e',
  warningTint: '#fef5e7',
  danger: '#b91c1c',
  dangerTint: '#fdecec',
  neutral: '#666666',
  neutralTint: '#f5f5f5',
}
export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  surface: '#171717',
  surfaceSecondary: '#0f0f0f',
  controlBackground: '#262626',
  textPrimary: '#f5f5f5',
  textSecondary: '#a3a3a3',
  separator: 'rgba(255, 255, 255, 0.08)',
  assistant: '#a78bfa',
  assistantTint: '#26213a',
  human: '#60a5fa',
  humanTint: '#1a2638',
  success: '#34d399',
  successTint: '#162b24',
  warning: '#fbbf24',
  warningTint: '#302816',
  danger: '#f87171',
  dangerTint: '#321e1e',
  neutral: '#a3a3a3',
  neutralTint: '#262626',
}

/** A meaning that has a text colour and a `Tint` background. */
export type Tone = 'assistant' | 'human' | 'success' | 'warning' | 'danger' | 'neutral'

export const CHANNEL_COLORS = { whatsapp: '#16a34a', instagram: '#db2777', messenger: '#2563eb', icon: '#ffffff' }

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { sm: 6, md: 8, lg: 12, xl: 16, full: 999 }
export const MIN_TOUCH_SIZE = 44
export const PRESS_SPRING = { stiffness: 600, damping: 40, mass: 1 }

export const FONT_FAMILIES = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_400Regular',
}

/** Limits of the system's text scale, which reaches 3.6 on iOS. `header` is for text that shares one line with controls. */
export const MAX_FONT_SCALES = { content: 2, header: 1.4 }

export const TEXT_SIZES = {
  title: { fontSize: 28, lineHeight: 34 },
  figure: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 15, lineHeight: 20 },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
}
