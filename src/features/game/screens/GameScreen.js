import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RecyclingList } from '../../../components/RecyclingList';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../theme/metrics';
import { TabScreen } from '../../content/components/TabScreen';
import { GameOverview } from '../components/GameOverview';
import { StationRow } from '../components/StationRow';
import { selectScans, selectStationProgress } from '../gameSelectors';

// A found station moves down the list, and the scroll position must not follow it.
const CONTENT_POSITION = { disabled: true };

const getStationKey = station => station.id;
const renderStation = ({ item }) => <StationRow station={item} />;

export function GameScreen() {
  const { t } = useTranslation();
  const stations = useSelector(selectStationProgress);
  const foundCount = useSelector(state => selectScans(state).length);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (stations.length === 0) {
    return (
      <TabScreen title={t('common.tabs.Game')}>
        <ScrollContent>
          <EmptyState icon="qrcode-scan" title={t('game.emptyTitle')} help={t('game.emptyHelp')} />
        </ScrollContent>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('common.tabs.Game')}
      subtitle={t('game.progress', { found: foundCount, count: stations.length })}
    >
      <RecyclingList
        ref={listRef}
        data={stations}
        renderItem={renderStation}
        keyExtractor={getStationKey}
        ListHeaderComponent={GameOverview}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={styles.content}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
