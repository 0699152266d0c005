import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER, RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const CLOSE_DRAG_DISTANCE = 60;

function SheetPanel({ title, subtitle, footer, onClose, onLayout, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.value }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: event => {
      dragDistance.value = Math.max(0, event.translationY);
    },
    onDeactivate: () => {
      if (dragDistance.value > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.value = withTiming(0);
      }
    },
  });

  return (
    <Animated.View
      testID="sheet-panel"
      onAccessibilityEscape={onClose}
      onLayout={onLayout}
      style={[styles.panel, { paddingBottom: Math.max(bottom, GUTTER) }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="heading" role="heading" numberOfLines={3} isCompact>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" color="textSecondary" isCompact>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet with a scrolling body. It closes by button, backdrop, back key or a drag. */
export function Sheet({ isVisible, onShown, onHidden, backdropOpacity = 0.6, ...panelProps }) {
  const styles = useStyles();

  return (
    <AppModal
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onShown={onShown}
      onHidden={onHidden}
      backdropOpacity={backdropOpacity}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {/* A modal is a separate native window, so it needs its own gesture root. */}
        <GestureHandlerRootView style={styles.gestureRoot}>
          <SheetPanel {...panelProps} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  gestureRoot: { maxHeight: '92%', flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.tabBar,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.textTertiary,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
}));
