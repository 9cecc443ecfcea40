import { NativeTabs } from 'expo-router/native-tabs'
import type { ReactNode } from 'react'

import { useColors } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/tokens'

import type { TabNavigatorProps } from './device-services'

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const colors = useColors()
  return (
    <NativeTabs
      backgroundColor={colors.surfaceSecondary}
      tintColor={colors.textPrimary}
      iconColor={{ default: colors.textSecondary, selected: colors.textPrimary }}
      indicatorColor={colors.controlBackground}
      labelStyle={{ fontFamily: FONT_FAMILIES.medium }}
      labelVisibilityMode="labeled"
    >
      {tabs.map(tab => (
        <NativeTabs.Trigger key={tab.routeName} name={tab.routeName} hidden={tab.isHidden}>
          <NativeTabs.Trigger.Icon {...tab.nativeIcon} />
          <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Badge hidden={!tab.badge}>{tab.badge}</NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
