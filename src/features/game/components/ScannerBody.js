import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { SPACING } from '../../../theme/metrics';
import { CameraProblem } from './CameraProblem';
import { Viewfinder } from './Viewfinder';

/** Lays the frame or the camera's problem, and "Enter code", over the camera picture in `children`. */
export function ScannerBody({
  isDenied,
  hasFailed,
  isResultShown,
  onRetry,
  onEnterCode,
  children,
}) {
  const { t } = useTranslation();
  const hasProblem = isDenied || hasFailed;

  return (
    <View style={styles.body}>
      <View style={[StyleSheet.absoluteFill, hasProblem && styles.hidden]}>{children}</View>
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

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  frameArea: { flex: 1, alignItems: 'center', gap: SPACING.xxl },
  hint: { maxWidth: 280 },
});
