import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasCompletedFirstLaunch } from '../features/content/deviceSlice';
import { SyncScreen } from '../features/content/screens/SyncScreen';
import { ClaimScreen } from '../features/game/screens/ClaimScreen';
import { MyClaimsScreen } from '../features/game/screens/MyClaimsScreen';
import { PrizesScreen } from '../features/game/screens/PrizesScreen';
import { ScannerScreen } from '../features/game/screens/ScannerScreen';
import { InfoSectionScreen } from '../features/info/screens/InfoSectionScreen';
import { PlaceListScreen } from '../features/map/screens/PlaceListScreen';
import { ChangesScreen } from '../features/schedule/screens/ChangesScreen';
import { EventDetailScreen } from '../features/schedule/screens/EventDetailScreen';
import { SearchScreen } from '../features/schedule/screens/SearchScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { useTheme } from '../theme/ThemeProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasCompletedFirstLaunch = useSelector(selectHasCompletedFirstLaunch);

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedFirstLaunch ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            <Stack.Screen name="EventDetail" component={EventDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Changes" component={ChangesScreen} />
            <Stack.Screen name="PlaceList" component={PlaceListScreen} />
            <Stack.Screen
              name="Scanner"
              component={ScannerScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Prizes" component={PrizesScreen} />
            <Stack.Screen name="Claim" component={ClaimScreen} />
            <Stack.Screen name="MyClaims" component={MyClaimsScreen} />
            <Stack.Screen name="InfoSection" component={InfoSectionScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Sync" component={SyncScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
