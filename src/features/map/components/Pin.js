import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { RADII } from '../../../theme/metrics';
import { MAP_COLORS } from '../../../theme/placeColors';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { LABEL_OFFSET, LABEL_PADDING, MAX_LABEL_WIDTH, PIN_SIZE } from '../pins/pinGeometry';
import { getCategoryName, getPlaceCategory } from '../placeCategories';
import { PlaceIcon } from './PlaceIcon';

const DOT_SCALE = 0.38;
const SELECTED_SCALE = 1.2;
const SELECTED_LABEL_SHIFT = 8;
const TRANSITION = { duration: 160 };
// A screen reader's double tap arrives as this action on Android, and as onAccessibilityTap on iOS.
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

function PinLabel({ name, labelLevel, zoomLevel, isSelected }) {
  const styles = useStyles();
  const labelStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected || zoomLevel.value >= labelLevel ? 1 : 0, TRANSITION),
  }));

  return (
    <Animated.View style={[styles.labelArea, isSelected && styles.selectedLabelArea, labelStyle]}>
      <View style={styles.label}>
        <AppText variant="caption" numberOfLines={1} isCompact>
          {name}
        </AppText>
      </View>
    </Animated.View>
  );
}

/**
 * A marker at plan pixel (`planX`, `planY`) that keeps its size under zoom. The map resolves taps,
 * so that crowded pins do not intercept each other's; `onActivate` serves screen readers.
 */
export const Pin = memo(function Pin({
  place,
  planX,
  planY,
  iconLevel,
  labelLevel,
  isSelected,
  isFound,
  camera: { scale, zoomLevel },
  onActivate,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelParts = [place.name, getCategoryName(t, place), isFound && t('map.found')];

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: planX * scale.value }, { translateY: planY * scale.value }],
  }));
  const iconStyle = useAnimatedStyle(() => {
    const restingScale = zoomLevel.value >= iconLevel ? 1 : DOT_SCALE;
    return {
      transform: [{ scale: withTiming(isSelected ? SELECTED_SCALE : restingScale, TRANSITION) }],
    };
  });

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(place)}
      onAccessibilityTap={() => onActivate(place)}
      style={[styles.pin, isSelected && styles.selectedPin, positionStyle]}
    >
      <Animated.View style={iconStyle}>
        <PlaceIcon
          category={getPlaceCategory(place)}
          size={PIN_SIZE}
          isFound={isFound}
          style={[styles.icon, isSelected && styles.selectedIcon]}
        />
      </Animated.View>
      {(isSelected || labelLevel < Infinity) && (
        <PinLabel
          name={place.name}
          labelLevel={labelLevel}
          zoomLevel={zoomLevel}
          isSelected={isSelected}
        />
      )}
    </Animated.View>
  );
});

const useStyles = createStylesHook(colors => ({
  pin: {
    position: 'absolute',
    left: -PIN_SIZE / 2,
    top: -PIN_SIZE / 2,
    width: PIN_SIZE,
    height: PIN_SIZE,
  },
  selectedPin: { zIndex: 1 },
  icon: {
    borderWidth: 2,
    borderColor: MAP_COLORS.pinRim,
    boxShadow: `0 1px 3px ${MAP_COLORS.pinShadow}`,
  },
  selectedIcon: { boxShadow: `0 0 0 4px ${colors.accent}, 0 2px 8px 3px ${MAP_COLORS.pinShadow}` },
  labelArea: {
    position: 'absolute',
    top: PIN_SIZE / 2 + LABEL_OFFSET,
    left: (PIN_SIZE - MAX_LABEL_WIDTH) / 2,
    width: MAX_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  selectedLabelArea: { marginTop: SELECTED_LABEL_SHIFT },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: LABEL_PADDING.x,
    paddingVertical: LABEL_PADDING.y,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
  },
}));
