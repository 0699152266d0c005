import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { ICON_BUTTON_SIZE } from '../../../components/IconButton';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { CameraProblem } from './CameraProblem';
import { Viewfinder } from './Viewfinder';

const HEADER_HEIGHT = ICON_BUTTON_SIZE + 2 * SPACING.sm;

/** What lies on the camera picture: the frame or the camera's problem, and "Enter code". */
export function ScannerBody({ isDenied, hasFailed, isResultShown, onRetry, onEnterCode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasProblem = isDenied || hasFailed;

  return (
    <View style={[styles.body, hasProblem && styles.opaque, { paddingTop: top + HEADER_HEIGHT }]}>
      {hasProblem ? (
        !isResultShown && <CameraProblem isDenied={isDenied} onRetry={onRetry} />
      ) : (
        <View style={styles.frameArea}>
          <Viewfinder />
          {!isResultShown && (
            <AppText color="onScrim" align="center" isCompact style={styles.hint}>
              {t('game.scanner.hint')}
            </AppText>
          )}
        </View>
      )}
      {!isResultShown && (
        <Footer>
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label={t('game.codeEntry.title')}
            onPress={onEnterCode}
          />
        </Footer>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  body: { flex: 1, overflow: 'hidden' },
  opaque: { backgroundColor: colors.page },
  frameArea: { flex: 1, alignItems: 'center', gap: SPACING.xxl },
  hint: { maxWidth: 280 },
}));
