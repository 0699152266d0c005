import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { MAP_COLORS } from '../../../theme/placeColors';

const DOT_RADIUS = 10;
// The accuracy circle is drawn at this radius and scaled by transform.
const CIRCLE_RADIUS = 100;
const TRANSITION = { duration: 600 };

/** The attendee's position, above the pins, and its accuracy circle, below them. */
export function PositionDot({ dot, frame: { planWidth, planHeight }, camera: { scale } }) {
  const { t } = useTranslation();
  const planX = useDerivedValue(() => withTiming(dot.x * planWidth, TRANSITION));
  const planY = useDerivedValue(() => withTiming(dot.y * planHeight, TRANSITION));
  const planRadius = useDerivedValue(() =>
    withTiming(Math.min(dot.accuracy, 1) * planWidth, TRANSITION),
  );

  const dotStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: planX.value * scale.value },
      { translateY: planY.value * scale.value },
    ],
  }));
  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: planX.value * scale.value },
      { translateY: planY.value * scale.value },
      { scale: (planRadius.value * scale.value) / CIRCLE_RADIUS },
    ],
  }));

  return (
    <>
      <Animated.View testID="accuracy-circle" style={[styles.circle, circleStyle]} />
      <Animated.View
        accessible
        role="img"
        aria-label={t('map.yourPosition')}
        style={[styles.dot, dotStyle]}
      />
    </>
  );
}

const createCircleStyle = radius => ({
  position: 'absolute',
  left: -radius,
  top: -radius,
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});

const styles = StyleSheet.create({
  circle: {
    ...createCircleStyle(CIRCLE_RADIUS),
    backgroundColor: MAP_COLORS.accuracy,
    pointerEvents: 'none',
  },
  dot: {
    ...createCircleStyle(DOT_RADIUS),
    zIndex: 2,
    borderWidth: 3,
    borderColor: MAP_COLORS.pinRim,
    backgroundColor: MAP_COLORS.position,
    boxShadow: `0 1px 4px ${MAP_COLORS.pinShadow}`,
  },
});
