import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { SECOND_MS } from '../../../utils/durations';
import { refreshPinLock } from '../claimThunks';
import { selectPinLock } from '../gameSlice';
import { getRemainingLockMs } from '../pinLock';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useRunningClock } from '../useRunningClock';

/** The staff's button, disabled with a countdown after too many wrong PINs. */
export function HandoverFooter({ onPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const nowMs = useRunningClock();
  const lockSeconds = Math.ceil(getRemainingLockMs(useSelector(selectPinLock), nowMs) / SECOND_MS);
  const isLocked = lockSeconds > 0;

  useEffect(() => {
    dispatch(refreshPinLock());
  }, [dispatch, nowMs]);
  useAnnouncement(isLocked && t('game.pin.lockedAnnouncement'));

  return (
    <Footer style={styles.footer}>
      {isLocked ? (
        <AppText variant="label" color="error" align="center" isCompact isTabular>
          {t('game.pin.locked', { seconds: lockSeconds })}
        </AppText>
      ) : (
        <AppText variant="overline" color="textSecondary" align="center" isCompact>
          {t('game.claim.staffOnly')}
        </AppText>
      )}
      <Button
        icon={isLocked ? 'lock-clock' : 'lock'}
        label={t('game.claim.confirmHandover')}
        disabled={isLocked}
        onPress={onPress}
      />
    </Footer>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
}));
