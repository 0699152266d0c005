import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { selectIsCategoryOnMap } from '../../content/contentSlice';
import { selectPendingClaims, selectScans } from '../gameSelectors';
import { PointsCard } from './PointsCard';
import { PrizeLadder } from './PrizeLadder';

function PendingClaimsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claims = useSelector(selectPendingClaims);

  function openClaims() {
    if (claims.length === 1) {
      navigation.navigate('Claim', { claimId: claims[0].id });
    } else {
      navigation.navigate('MyClaims');
    }
  }

  return (
    claims.length > 0 && (
      <Banner
        tone="warning"
        icon="gift-outline"
        text={t('game.pendingClaims', { count: claims.length })}
        onPress={openClaims}
      />
    )
  );
}

/** Everything on the Game tab above the station rows. */
export function GameOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasScans = useSelector(state => selectScans(state).length > 0);
  const areStationsOnMap = useSelector(state => selectIsCategoryOnMap(state, 'station'));
  const openMap = () => navigation.navigate('Map', { category: 'station' });

  return (
    <View style={styles.overview}>
      <PointsCard />
      <PendingClaimsBanner />
      {!hasScans && (
        <Card>
          <ListRow
            leading={<IconTile icon="map-search" />}
            title={t('game.findStations')}
            subtitle={t('game.findStationsHelp')}
            onPress={openMap}
          />
        </Card>
      )}
      <PrizeLadder />
      <SectionHeading
        title={t('game.stations.title')}
        actionLabel={areStationsOnMap ? t('common.showOnMap') : undefined}
        onActionPress={openMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
