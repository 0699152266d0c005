import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { TONES } from '../theme/tones';
import { Icon } from './Icon';

/** An icon on a tinted square or circle. `tone` is a key of TONES. */
export function IconTile({ icon, tone = 'accent', size = 40, isRound = false }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size / 4 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
