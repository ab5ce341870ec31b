import { LinearGradient } from 'expo-linear-gradient';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from '@/components/common/tabBarLayout';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { playSelectionHaptic } from '@/services/haptics';
import { FLOATING_SHADOW } from '@/utils/theme';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'contacts', labelKey: 'tabs.contacts', icon: 'people' },
  { routeName: 'calendar', labelKey: 'tabs.calendar', icon: 'calendar' },
  { routeName: 'inbox', labelKey: 'tabs.inbox', icon: 'chatbox-ellipses' },
  { routeName: 'marketing', labelKey: 'tabs.marketing', icon: 'rocket' },
] as const;
const BACKDROP_OVERHANG = 16;

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <TabBarBackdrop />
          <FloatingTabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** Fades out the content that scrolls behind the bar, so that none shows around it. */
function TabBarBackdrop(): ReactNode {
  const { page } = useColors();
  return (
    <LinearGradient
      colors={[`${page}00`, page]}
      locations={[0, 0.3]}
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: useBottomInset() + TAB_BAR_HEIGHT + BACKDROP_OVERHANG,
        pointerEvents: 'none',
      }}
    />
  );
}

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-bar border border-border bg-card"
      style={{ bottom: useBottomInset(), height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = state.routes[state.index]?.name === routeName;
        const label = t(labelKey);
        const count = routeName === 'inbox' ? unreadCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('tabs.unread', { label, count }) : label}
            onPress={() => {
              playSelectionHaptic();
              navigation.navigate(routeName);
            }}
            className="min-w-12 flex-auto items-center justify-center gap-0.5"
          >
            {isActive && <View className="absolute top-0 h-[3px] w-6 rounded-b-badge bg-accent" />}
            <View
              className={`h-8 w-10 items-center justify-center rounded-input ${isActive ? 'bg-blue-tint' : 'bg-card'}`}
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={21}
                color={isActive ? 'blue' : 'muted'}
              />
              <View className="absolute -right-2 -top-1">
                <CountBadge count={count} />
              </View>
            </View>
            <AppText
              variant="badge"
              color={isActive ? 'blue' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
