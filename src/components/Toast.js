import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { useServices } from './ServicesProvider';

const TOAST_DURATION_MS = 4000;
// Clears the tab bar with the map's buttons above it, and a screen's footer.
const BOTTOM_OFFSET = 132;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const styles = useStyles();
  const { clock } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback(text => {
    AccessibilityInfo.announceForAccessibility(text);
    setToast({ text });
  }, []);

  useEffect(
    () => (toast ? clock.schedule(() => setToast(null), TOAST_DURATION_MS) : undefined),
    [clock, toast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.area, { bottom: bottom + BOTTOM_OFFSET }]}>
          <View style={styles.toast}>
            <AppText variant="label" color="onAccent" align="center">
              {toast.text}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(text)`. A toast is below any open Sheet or Dialog. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStylesHook(colors => ({
  area: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
