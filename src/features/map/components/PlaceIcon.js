import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MAP_COLORS, PLACE_COLORS } from '../../../theme/placeColors';
import { CATEGORY_ICONS } from '../placeCategories';

const ICON_SIZE_RATIO = 0.53;

/** A category's icon on a circle of its color. `isFound` marks a scanned game station. */
export function PlaceIcon({ category, size, isFound = false, style }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: isFound ? PLACE_COLORS.other : PLACE_COLORS[category],
  };

  return (
    <View style={[styles.circle, circle, style]}>
      <Icon
        name={isFound ? 'check-bold' : CATEGORY_ICONS[category]}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={MAP_COLORS.pinRim}
      />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
