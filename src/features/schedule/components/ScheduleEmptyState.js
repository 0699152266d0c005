import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { selectStarredEvents } from '../../stars/starSelectors';
import { SyncRefreshControl } from './SyncRefreshControl';

const ICONS = {
  unpublished: 'calendar-clock',
  noStars: 'star-outline',
  emptyDay: 'calendar-blank-outline',
  noMatches: 'filter-off-outline',
};

function getReason({ day, isStarredOnly, hasStars }) {
  if (!day) {
    return 'unpublished';
  }
  if (isStarredOnly && !hasStars) {
    return 'noStars';
  }
  return day.events.length === 0 ? 'emptyDay' : 'noMatches';
}

export function ScheduleEmptyState({ day, isStarredOnly, onClearFilters }) {
  const { t } = useTranslation();
  const hasStars = useSelector(state => selectStarredEvents(state).length > 0);
  const reason = getReason({ day, isStarredOnly, hasStars });
  const actionLabels = { noStars: t('schedule.showAll'), noMatches: t('schedule.clearFilters') };

  return (
    <ScrollContent refreshControl={<SyncRefreshControl />}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`schedule.empty.${reason}.title`)}
        help={t(`schedule.empty.${reason}.help`)}
        actionLabel={actionLabels[reason]}
        onActionPress={onClearFilters}
      />
    </ScrollContent>
  );
}
