import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { redeemClaim } from '../claimThunks';
import { PIN_LENGTH } from '../pinLock';
import { ErrorMessage } from './ErrorMessage';
import { Keypad } from './Keypad';

const DOT_SIZE = 16;

function PinDots({ digitCount }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t('game.pin.progress', { entered: digitCount, total: PIN_LENGTH })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

/** Submits on the last digit, and closes once the claim is redeemed or the PIN is locked. */
export function StaffPinSheet({ claim, isVisible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [digitCount, setDigitCount] = useState(0);
  const [errorText, setErrorText] = useState(null);
  // A ref, because two quick taps can arrive before the next render.
  const pin = useRef('');

  function setPin(digits, newErrorText = null) {
    pin.current = digits;
    setDigitCount(digits.length);
    setErrorText(newErrorText);
  }

  async function submitPin() {
    const { status, remainingAttemptCount } = await dispatch(redeemClaim(claim.id, pin.current));
    if (status === 'wrongPin') {
      setPin('', t('game.pin.wrong', { count: remainingAttemptCount }));
    } else if (status === 'saveFailed') {
      setPin('', t('game.pin.saveFailed'));
    } else {
      onClose();
    }
  }

  /** A complete PIN is being checked and cannot be edited. */
  function editPin(digits) {
    if (pin.current.length < PIN_LENGTH) {
      setPin(digits);
      if (digits.length === PIN_LENGTH) {
        submitPin();
      }
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('game.pin.title')}
      subtitle={t('game.pin.help', { prize: claim.prizeName })}
      onClose={onClose}
      onHidden={() => setPin('')}
    >
      <ErrorMessage text={errorText} />
      <PinDots digitCount={digitCount} />
      <Keypad
        onDigitPress={digit => editPin(pin.current + digit)}
        onDeletePress={() => editPin(pin.current.slice(0, -1))}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textTertiary,
  },
  filledDot: { backgroundColor: colors.text, borderColor: colors.text },
}));
