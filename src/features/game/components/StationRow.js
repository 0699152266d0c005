import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { selectNowMs } from '../../content/clockSlice';
import { useDateFormat } from '../../content/useDateFormat';
import { selectIsPlaceOnMap } from '../../content/contentSlice';
import { useMomentFormat } from '../useMomentFormat';

const APPEARANCES = {
  open: { icon: 'map-marker-question', tone: 'accent', pointsColor: 'text' },
  upcoming: { icon: 'clock-outline', tone: 'neutral', pointsColor: 'textSecondary' },
  found: { icon: 'check-bold', tone: 'success', pointsColor: 'success' },
  closed: { icon: 'lock-outline', tone: 'neutral', pointsColor: 'textTertiary' },
};

/** `station` is an item of `listStationProgress`. The row opens its place on the map. */
export function StationRow({ station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const formatMoment = useMomentFormat();
  const nowMs = useSelector(selectNowMs);
  const { name, placeId, points, status, timeMs } = station;
  const isOnMap = useSelector(state => selectIsPlaceOnMap(state, placeId));
  const { icon, tone, pointsColor } = APPEARANCES[status];
  const statusText = t(`game.stations.statuses.${status}`, {
    time: formatRelativeTime(timeMs, nowMs),
    moment: formatMoment(timeMs),
  });

  return (
    <Card style={styles.card}>
      <ListRow
        accessible
        aria-label={`${name}, ${t('game.points', { count: points })}, ${statusText}`}
        accessibilityHint={isOnMap ? t('common.showOnMap') : undefined}
        leading={<IconTile icon={icon} tone={tone} isRound />}
        title={name}
        titleColor={status === 'closed' ? 'textSecondary' : 'text'}
        subtitle={statusText}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="subheading" color={pointsColor} isCompact isTabular>
              +{points}
            </AppText>
            {isOnMap && <Icon name="map-outline" size={16} color="textTertiary" />}
          </View>
        }
        onPress={isOnMap ? () => navigation.navigate('Map', { placeId }) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
