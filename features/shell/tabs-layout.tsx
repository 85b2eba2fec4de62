import { Tabs } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { useI18n } from '@/lib/i18n'
import { fontFamilies } from '@/lib/theme'
import { useThemeColors } from '@/lib/use-theme-colors'

const TAB_BAR_HEIGHT = 56

const TABS = [
  { routeName: 'index', labelKey: 'calculator', icon: 'calculator' },
  { routeName: 'calendar', labelKey: 'calendar', icon: 'calendar' },
  { routeName: 'payment', labelKey: 'payment', icon: 'receipt' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const

export function TabsLayout() {
  const labels = useI18n().messages.shell.tabs
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.sale,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelStyle: {
          fontFamily: fontFamilies.strong,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: labels[labelKey],
            tabBarAccessibilityLabel: labels[labelKey],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={23}
                tone={focused ? 'sale' : 'muted-foreground'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
