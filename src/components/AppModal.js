import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { BRAND_COLORS } from '../theme/colors';

const ANIMATION_MS = 220;

/**
 * The backdrop and transitions of Sheet and Dialog. iOS cannot present a modal while another is
 * closing, so open the next one from `onHidden`.
 */
export function AppModal({ onClose, onShown, onHidden, ...modalProps }) {
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  // The library's own backdrop is an unnamed stop for screen readers, which use the close button.
  const backdrop = (
    <Pressable
      accessible={false}
      focusable={false}
      aria-hidden
      onPress={onClose}
      style={styles.backdrop}
    />
  );

  return (
    <Modal
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      customBackdrop={backdrop}
      onBackButtonPress={onClose}
      onModalShow={onShown}
      // On iOS, onModalHide comes before UIKit has dismissed the modal.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      {...modalProps}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: BRAND_COLORS.black } });
