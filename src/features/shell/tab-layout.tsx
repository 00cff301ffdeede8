import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CONTENT_COLUMN } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/use-theme';
import { ScreenBoundary } from './screen-boundary';

const TABS = [
  { name: 'index', label: COMMON_TEXT.tabs.home, icon: 'home' },
  { name: 'practice', label: COMMON_TEXT.tabs.practice, icon: 'create' },
  { name: 'knowledge', label: COMMON_TEXT.tabs.knowledge, icon: 'book' },
  { name: 'search', label: COMMON_TEXT.tabs.search, icon: 'search' },
  { name: 'settings', label: COMMON_TEXT.tabs.settings, icon: 'settings' },
] as const;

/** Unlike the default bar, this one grows with the text size. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isActive = state.routes[state.index].name === name;
          const color = isActive ? 'accent' : 'inkMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} size={24} />
              <AppText variant="caption" color={color} bold={isActive}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs
      screenLayout={({ navigation, children }) => (
        <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: 6 },
}));
