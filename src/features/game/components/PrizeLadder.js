import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectAvailablePoints, selectPrizeOffers } from '../gameSelectors';
import { getPrizeIcon } from '../prizeIcon';
import { getCostProgress } from '../prizeOffers';

const ICON_CIRCLE_SIZE = 40;
const TRACK_HEIGHT = 4;

function LadderStep({ offer, previousOffer, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const availablePoints = useSelector(selectAvailablePoints);
  const { prize, status } = offer;
  const isReached = status === 'claimable' || status === 'pending';
  const statusText = t(`game.prizes.statuses.${status}`, { count: offer.missingPoints });

  return (
    <Touchable
      aria-label={`${prize.name}, ${t('game.points', { count: prize.cost })}, ${statusText}`}
      onPress={onPress}
      style={[styles.step, isLargeText && styles.wideStep]}
    >
      {previousOffer && (
        <View style={styles.track}>
          <ProgressBar
            progress={getCostProgress(availablePoints, previousOffer.prize.cost, prize.cost)}
            height={TRACK_HEIGHT}
          />
        </View>
      )}
      <View style={[styles.circle, isReached && styles.reachedCircle]}>
        <Icon name={getPrizeIcon(prize.icon)} color={isReached ? 'onAccent' : 'textTertiary'} />
      </View>
      <AppText variant="label" align="center" numberOfLines={2} isCompact>
        {prize.name}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center" isCompact>
        {status === 'outOfStock'
          ? t('game.ladder.gone')
          : t('game.shortPoints', { count: prize.cost })}
      </AppText>
    </Touchable>
  );
}

/** The prizes by cost, on a track that fills with the available points. */
export function PrizeLadder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const offers = useSelector(selectPrizeOffers);
  const openPrizes = () => navigation.navigate('Prizes');

  return (
    <>
      <SectionHeading
        title={t('game.ladder.title')}
        actionLabel={t('game.ladder.allPrizes')}
        onActionPress={openPrizes}
      />
      <Card>
        {offers.length === 0 ? (
          <AppText variant="detail" color="textSecondary" style={styles.emptyText}>
            {t('game.prizes.emptyHelp')}
          </AppText>
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.steps}
          >
            {offers.map((offer, index) => (
              <LadderStep
                key={offer.prize.id}
                offer={offer}
                previousOffer={offers[index - 1]}
                onPress={openPrizes}
              />
            ))}
          </ScrollView>
        )}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  steps: { flexGrow: 1, paddingVertical: 14, paddingHorizontal: SPACING.xs },
  step: { flexGrow: 1, width: 68, alignItems: 'center' },
  wideStep: { width: 96 },
  // Spans from the previous step's circle to this one's; all steps have the same width.
  track: {
    position: 'absolute',
    top: (ICON_CIRCLE_SIZE - TRACK_HEIGHT) / 2,
    right: '50%',
    width: '100%',
    paddingHorizontal: ICON_CIRCLE_SIZE / 2 - 1,
  },
  circle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: ICON_CIRCLE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  reachedCircle: { backgroundColor: colors.accent, borderColor: colors.accent },
  emptyText: { padding: SPACING.lg },
}));
