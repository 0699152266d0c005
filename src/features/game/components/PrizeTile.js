import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { getPrizeIcon } from '../prizeIcon';
import { getCostProgress } from '../prizeOffers';

const APPEARANCES = {
  claimable: { tone: 'solid', statusColor: 'success' },
  pending: { tone: 'accent', statusColor: 'warning' },
  unaffordable: { tone: 'neutral', statusColor: 'textSecondary' },
  outOfStock: { tone: 'neutral', statusColor: 'error' },
};

/** `offer` is an item of `listPrizeOffers`. */
export function PrizeTile({ offer, availablePoints, onClaim, onOpenClaim }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { prize, status, pendingClaim, missingPoints } = offer;
  const { tone, statusColor } = APPEARANCES[status];
  const progress = pendingClaim ? 1 : getCostProgress(availablePoints, 0, prize.cost);

  return (
    <Card style={[styles.tile, status === 'claimable' && styles.claimable]}>
      <View accessible style={styles.summary}>
        <IconTile icon={getPrizeIcon(prize.icon)} tone={tone} size={56} isRound />
        <AppText variant="subheading" align="center" style={styles.name}>
          {prize.name}
        </AppText>
        <AppText variant="label" color="accentText" align="center">
          {t('game.points', { count: prize.cost })}
        </AppText>
        <AppText variant="detail" color="textSecondary" align="center">
          {t('game.prizes.stock', { count: prize.stock })}
        </AppText>
      </View>
      <AppText variant="caption" color={statusColor} align="center">
        {t(`game.prizes.statuses.${status}`, { count: missingPoints })}
      </AppText>
      <ProgressBar progress={status === 'outOfStock' ? 0 : progress} />
      {pendingClaim ? (
        <Button
          variant="secondary"
          label={t('game.prizes.showCode')}
          aria-label={`${t('game.prizes.showCode')}: ${prize.name}`}
          onPress={() => onOpenClaim(pendingClaim.id)}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('game.prizes.claim')}
          aria-label={`${t('game.prizes.claim')}: ${prize.name}`}
          disabled={status !== 'claimable'}
          onPress={() => onClaim(prize)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { flexGrow: 1, gap: 6, padding: SPACING.md },
  claimable: { borderColor: colors.accent },
  summary: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.xs },
  name: { alignSelf: 'stretch', marginTop: SPACING.sm },
  button: { marginTop: 6, paddingHorizontal: SPACING.xs },
}));
