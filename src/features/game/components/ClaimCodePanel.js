import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesProvider';
import { useToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatClaimCode, spellClaimCode } from '../claimCode';
import { useMomentFormat } from '../useMomentFormat';

const MAX_CODE_FONT_SIZE = 48;
// The window width per unit of font size at which a code of wide letters still fits one line.
const WIDTH_PER_FONT_SIZE = 9;

function PendingCode({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useServices();
  const showToast = useToast();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(MAX_CODE_FONT_SIZE, width / WIDTH_PER_FONT_SIZE);

  function copyCode() {
    clipboard.copyText(code);
    showToast(t('game.claim.copied'));
  }

  return (
    <View style={[styles.panel, styles.pending]}>
      <AppText variant="overline" color="textSecondary">
        {t('game.claim.code')}
      </AppText>
      <AppText
        variant="display"
        align="center"
        aria-label={spellClaimCode(code)}
        style={[styles.code, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {formatClaimCode(code)}
      </AppText>
      <Touchable hitSlop={15} onPress={copyCode} style={styles.copyButton}>
        <Icon name="content-copy" size={16} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          {t('game.claim.copy')}
        </AppText>
      </Touchable>
    </View>
  );
}

/** The large code of a pending claim. A final claim shows its outcome, and the code only small. */
export function ClaimCodePanel({ claim }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoment = useMomentFormat();

  if (claim.state === 'pending') {
    return <PendingCode code={claim.code} />;
  }
  const isRedeemed = claim.state === 'redeemed';
  return (
    <View style={[styles.panel, styles[claim.state]]}>
      <AppText variant="title" color={isRedeemed ? 'success' : 'text'} align="center">
        {isRedeemed
          ? t('game.claim.collected', { moment: formatMoment(Date.parse(claim.redeemedAt)) })
          : t('game.claim.returned', { count: claim.cost })}
      </AppText>
      <AppText
        variant="subheading"
        color="textSecondary"
        aria-label={spellClaimCode(claim.code)}
        style={[styles.code, !isRedeemed && styles.voidCode]}
      >
        {formatClaimCode(claim.code)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  pending: { backgroundColor: colors.accentFill },
  redeemed: { backgroundColor: colors.successFill, gap: SPACING.xs },
  cancelled: { backgroundColor: colors.inset, gap: SPACING.xs },
  code: { letterSpacing: 2 },
  voidCode: { textDecorationLine: 'line-through' },
  copyButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
