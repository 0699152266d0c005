import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { CONFETTI_COLORS } from '../../../theme/gameColors';

const PIECE_COUNT = 50;

/** One burst over the parent, on mount. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);

  if (isMotionReduced || hasEnded) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <ConfettiCannon
        count={PIECE_COUNT}
        colors={CONFETTI_COLORS}
        origin={{ x: width / 2, y: 0 }}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'none' } });
