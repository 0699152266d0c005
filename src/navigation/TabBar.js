import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { StorageBanner } from '../features/content/components/StorageBanner';
import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

const TAB_ICONS = {
  Schedule: 'calendar-clock',
  Map: 'map',
  Game: 'qrcode-scan',
  Info: 'information',
};
const ACTIVE_ICON_SCALE = 1.18;

// iOS has no trait for "tab": VoiceOver announces a button in a "tabbar" as one.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
const TAB_BAR_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

function Tab({ name, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'accentText' : 'textTertiary';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isActive ? ACTIVE_ICON_SCALE : 1) }],
  }));

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon name={TAB_ICONS[name]} size={22} color={color} />
      </Animated.View>
      <View style={[styles.dash, isActive && styles.activeDash]} />
      <AppText variant="caption" color={color} numberOfLines={1} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A screen hides the bar with the option `tabBarStyle: {display: 'none'}`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const activeRoute = state.routes[state.index];

  function selectTab(route) {
    // A focused screen listens for this event to return to its initial position.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  if (descriptors[activeRoute.key].options.tabBarStyle?.display === 'none') {
    return null;
  }
  return (
    <View style={styles.container}>
      <StorageBanner />
      <View
        testID="tab-bar"
        accessibilityRole={TAB_BAR_ROLE}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map(route => (
          <Tab
            key={route.key}
            name={route.name}
            isActive={route === activeRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: SPACING.xs + 2 },
  dash: { width: 18, height: 3, marginTop: 2, borderRadius: 2 },
  activeDash: { backgroundColor: colors.accent },
}));
