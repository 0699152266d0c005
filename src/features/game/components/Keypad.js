import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const DIGIT_ROWS = ['123', '456', '789'];

/** An in-app keypad, so that no keyboard app sees or remembers the PIN. */
export function Keypad({ onDigitPress, onDeletePress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderDigit = digit => (
    <Touchable key={digit} onPress={() => onDigitPress(digit)} style={[styles.key, styles.digit]}>
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable aria-label={t('game.pin.delete')} onPress={onDeletePress} style={styles.key}>
          <Icon name="backspace-outline" size={24} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  digit: { backgroundColor: colors.inset, borderColor: colors.border },
}));
