import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SyncRefreshControl } from '../../schedule/components/SyncRefreshControl';

/** Places can be published before the plan; `hasPlaces` then offers their list. */
export function UnpublishedMap({ hasPlaces, onOpenList }) {
  const { t } = useTranslation();

  return (
    <ScrollContent refreshControl={<SyncRefreshControl />}>
      <EmptyState
        icon="map-clock-outline"
        title={t('map.unpublished.title')}
        help={t('map.unpublished.help')}
        actionLabel={hasPlaces ? t('map.unpublished.action') : undefined}
        onActionPress={onOpenList}
      />
    </ScrollContent>
  );
}
