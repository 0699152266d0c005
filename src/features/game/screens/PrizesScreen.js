import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { selectLastUpdateMs } from '../../content/deviceSlice';
import { ClaimPrizeDialog } from '../components/ClaimPrizeDialog';
import { PrizeTile } from '../components/PrizeTile';
import { selectAvailablePoints, selectPrizeOffers } from '../gameSelectors';
import { useMomentFormat } from '../useMomentFormat';

const CELL_PADDING = 6;

export function PrizesScreen({ navigation }) {
  const { t } = useTranslation();
  const formatMoment = useMomentFormat();
  const isLargeText = useIsLargeText();
  const offers = useSelector(selectPrizeOffers);
  const availablePoints = useSelector(selectAvailablePoints);
  const lastUpdateMs = useSelector(selectLastUpdateMs);
  const [chosenPrize, setChosenPrize] = useState(null);

  const openClaim = claimId => navigation.navigate('Claim', { claimId });

  function finishClaiming(claimId) {
    setChosenPrize(null);
    if (claimId) {
      openClaim(claimId);
    }
  }

  return (
    <StackScreen title={t('game.prizes.title')}>
      <ScrollContent hasBottomInset style={styles.content}>
        {offers.length === 0 ? (
          <EmptyState
            icon="gift-outline"
            title={t('game.prizes.emptyTitle')}
            help={t('game.prizes.emptyHelp')}
          />
        ) : (
          <>
            <Card>
              <ListRow
                leading={<IconTile icon="star-four-points" isRound />}
                title={t('game.availablePoints', { count: availablePoints })}
                subtitle={t('game.prizes.stockNote', { moment: formatMoment(lastUpdateMs) })}
              />
            </Card>
            <View style={styles.grid}>
              {offers.map(offer => (
                <View key={offer.prize.id} style={[styles.cell, isLargeText && styles.wideCell]}>
                  <PrizeTile
                    offer={offer}
                    availablePoints={availablePoints}
                    onClaim={setChosenPrize}
                    onOpenClaim={openClaim}
                  />
                </View>
              ))}
            </View>
          </>
        )}
      </ScrollContent>
      {chosenPrize && <ClaimPrizeDialog initialPrize={chosenPrize} onFinished={finishClaiming} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  wideCell: { width: '100%' },
});
