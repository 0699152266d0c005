import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_MS = 220;

/**
 * The backdrop and transitions of Sheet and Dialog. iOS cannot present a modal while another is
 * closing, so open the next one from `onHidden`.
 */
export function AppModal({ onClose, onHidden, ...modalProps }) {
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;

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
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      {...modalProps}
    />
  );
}
