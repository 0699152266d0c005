import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { BRAND_COLORS } from '../theme/colors';

const ANIMATION_MS = 220;

/**
 * The backdrop and transitions of Sheet and Dialog. It hides while another screen covers its own.
 * iOS cannot present a modal while another is closing, so open the next one from `onHidden`.
 */
export function AppModal({ isVisible, onClose, onShown, onHidden, children, ...modalProps }) {
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  const [isOpening, setIsOpening] = useState(true);

  function finishOpening() {
    setIsOpening(false);
    onShown?.();
  }

  // The library's own backdrop is an unnamed stop for screen readers, which use the close button.
  const backdrop = (
    <Pressable
      accessible={false}
      focusable={false}
      aria-hidden
      disabled={isOpening}
      onPress={onClose}
      style={styles.backdrop}
    />
  );

  return (
    <Modal
      isVisible={isVisible && isFocused}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      customBackdrop={backdrop}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsOpening(true)}
      onModalShow={finishOpening}
      // On iOS, onModalHide comes before UIKit has dismissed the modal.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      {...modalProps}
    >
      {children}
      {/* Absorbs the second tap of a double tap, which would press whatever slides under it. */}
      {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: BRAND_COLORS.black } });
