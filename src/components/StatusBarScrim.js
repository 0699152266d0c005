import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';

/** Keeps a light status bar legible over any picture. */
export function StatusBarScrim() {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.scrim, { height: 2 * top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.black} stopOpacity={0.6} />
            <Stop offset="1" stopColor={BRAND_COLORS.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
