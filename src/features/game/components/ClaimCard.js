import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatClaimCode } from '../claimCode';
import { getPrizeIcon } from '../prizeIcon';
import { useMomentFormat } from '../useMomentFormat';
import { ClaimBadge } from './ClaimBadge';

/** A claim in the My claims list. */
export function ClaimCard({ claim, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoment = useMomentFormat();
  const isPending = claim.state === 'pending';
  const timeText = claim.redeemedAt
    ? t('game.claim.collected', { moment: formatMoment(Date.parse(claim.redeemedAt)) })
    : t('game.claims.claimed', { moment: formatMoment(Date.parse(claim.createdAt)) });
  const stateText = t(`game.claim.states.${claim.state}`);

  return (
    <Touchable aria-label={`${claim.prizeName}, ${stateText}, ${timeText}`} onPress={onPress}>
      <Card isAccented={isPending}>
        <ListRow
          leading={
            <IconTile
              icon={getPrizeIcon(claim.prizeIcon)}
              tone={isPending ? 'solid' : 'neutral'}
              size={48}
              isRound
            />
          }
          title={claim.prizeName}
          subtitle={timeText}
          trailing={<Icon name="chevron-right" size={22} color="textTertiary" />}
        />
        <View style={styles.footer}>
          <ClaimBadge claim={claim} />
          <AppText variant="label" color={isPending ? 'text' : 'textSecondary'}>
            {isPending && `${formatClaimCode(claim.code)} · `}
            {claim.state === 'cancelled'
              ? t('game.claim.returned', { count: claim.cost })
              : t('game.points', { count: claim.cost })}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
