import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/Icon'
import type { TabNavigatorProps } from '@/device/device-services'
import { useColors } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/tokens'

export function PreviewTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const colors = useColors()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.textPrimary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 11 },
        tabBarBadgeStyle: { backgroundColor: colors.textPrimary, color: colors.surface, fontFamily: FONT_FAMILIES.semibold, fontSize: 11 },
        tabBarStyle: { height: 60, paddingTop: 4, backgroundColor: colors.surfaceSecondary, borderTopColor: colors.separator },
      }}
    >
      {tabs.map(tab => (
        <Tabs.Screen
          key={tab.routeName}
          name={tab.routeName}
          options={{
            title: tab.label,
            href: tab.isHidden ? null : undefined,
            tabBarBadge: tab.badge,
            tabBarIcon: ({ focused }) => <Icon icon={tab.icon} size={22} color={focused ? 'textPrimary' : 'textSecondary'} />,
          }}
        />
      ))}
    </Tabs>
  )
}
