import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';
import { useDateFormat } from '../../content/useDateFormat';
import { selectAvailablePoints, selectScans } from '../gameSelectors';
import { getPrizeIcon } from '../prizeIcon';
import { useRunningClock } from '../useRunningClock';
import { ClaimBadge } from './ClaimBadge';
import { ClaimCodePanel } from './ClaimCodePanel';

const ICON_TONES = { pending: 'solid', redeemed: 'success', cancelled: 'neutral' };

function Figure({ label, value, isTabular }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <AppText variant="detail" color="textSecondary" isCompact>
        {label}
      </AppText>
      <AppText variant="subheading" isCompact isTabular={isTabular}>
        {value}
      </AppText>
    </View>
  );
}

/** Lets staff tell the live screen from a screenshot. */
function ClockFigure() {
  const { t } = useTranslation();
  const { formatTimeWithSeconds } = useDateFormat();
  const nowMs = useRunningClock();
  return <Figure label={t('game.claim.timeNow')} value={formatTimeWithSeconds(nowMs)} isTabular />;
}

export function ClaimTicket({ claim }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const availablePoints = useSelector(selectAvailablePoints);
  const scanCount = useSelector(state => selectScans(state).length);

  return (
    <Card isFeature>
      <View style={styles.prize}>
        <IconTile
          icon={getPrizeIcon(claim.prizeIcon)}
          tone={ICON_TONES[claim.state]}
          size={56}
          isRound
        />
        <AppText variant="title" role="heading" align="center">
          {claim.prizeName}
        </AppText>
        <ClaimBadge claim={claim} />
        {claim.state === 'pending' && (
          <AppText variant="detail" color="textSecondary" align="center">
            {t('game.claim.showAtDesk')}
          </AppText>
        )}
      </View>
      {/* iOS draws a dashed border only on all four sides. */}
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <ClaimCodePanel claim={claim} />
      <View style={styles.figures}>
        <Figure label={t('game.claim.cost')} value={t('game.shortPoints', { count: claim.cost })} />
        <Figure
          label={t('game.claim.balance')}
          value={t('game.shortPoints', { count: availablePoints })}
        />
        <Figure label={t('game.stations.title')} value={scanCount} />
        <ClockFigure />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  prize: { alignItems: 'center', gap: 6, padding: SPACING.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
}));
