import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** The plan is laid out at its pixel size and scaled by transform, so it is decoded in full. */
export function PlanImage({ source, frame, camera, onError }) {
  const { planWidth, planHeight } = frame;
  const { scale, offsetX, offsetY } = camera;
  // A view scales about its center; the second term moves that origin to its top left corner.
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value + (planWidth * (scale.value - 1)) / 2 },
      { translateY: offsetY.value + (planHeight * (scale.value - 1)) / 2 },
      { scale: scale.value },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.plan, { width: planWidth, height: planHeight }, cameraStyle]}
    >
      <Image
        testID="site-plan"
        source={source}
        resizeMode="stretch"
        resizeMethod="none"
        fadeDuration={0}
        onError={onError}
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plan: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});
