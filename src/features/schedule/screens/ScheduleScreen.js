import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { selectNowMs } from '../../content/clockSlice';
import { NoticeBanner } from '../../content/components/NoticeBanner';
import { TabScreen } from '../../content/components/TabScreen';
import { selectContent } from '../../content/contentSlice';
import { findNearestDay, getFestivalDate } from '../../content/festivalDays';
import { selectStars } from '../../stars/starsSlice';
import { CalendarExportRow } from '../components/CalendarExportRow';
import { ChangesBanner } from '../components/ChangesBanner';
import { DayChips } from '../components/DayChips';
import { EventList } from '../components/EventList';
import { FestivalTimeNote } from '../components/FestivalTimeNote';
import { FilterChips } from '../components/FilterChips';
import { ScheduleEmptyState } from '../components/ScheduleEmptyState';
import { filterEvents, NO_FILTERS } from '../scheduleFilters';
import { Timeline } from '../timeline/Timeline';
import { useChosenDate } from '../useChosenDate';

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const { chosenDate, choiceCount, chooseDate } = useChosenDate();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isTimeline, setIsTimeline] = useState(false);

  const { festival, days } = useSelector(selectContent);
  const todayDate = useSelector(state => getFestivalDate(selectNowMs(state), festival));
  const nearestDay = useSelector(state => findNearestDay(days, selectNowMs(state)));
  // Selecting the stars only under their filter keeps a star tap from re-rendering the screen.
  const stars = useSelector(state => (filters.isStarredOnly ? selectStars(state) : null));

  const day = days.find(({ date }) => date === chosenDate) ?? nearestDay;
  const events = useMemo(
    () => filterEvents(day?.events ?? [], filters, stars),
    [day, filters, stars],
  );
  const EventsView = isTimeline ? Timeline : EventList;

  const actions = (
    <>
      <IconButton
        icon="magnify"
        label={t('schedule.search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={isTimeline ? 'format-list-bulleted' : 'chart-gantt'}
        label={isTimeline ? t('schedule.showList') : t('schedule.showTimeline')}
        onPress={() => setIsTimeline(!isTimeline)}
      />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.Schedule')} subtitle={festival.name} actions={actions}>
      {day && (
        <>
          <DayChips
            days={days}
            selectedDate={day.date}
            todayDate={todayDate}
            onSelect={chooseDate}
          />
          <FilterChips filters={filters} onChange={setFilters} />
          <FestivalTimeNote epochMs={day.startMs} style={styles.message} />
        </>
      )}
      <ChangesBanner style={styles.message} />
      <NoticeBanner style={styles.message} />
      {filters.isStarredOnly && <CalendarExportRow style={styles.message} />}
      {events.length > 0 ? (
        // The key resets the scroll position when a day or a filter is chosen, and only then.
        <EventsView
          key={JSON.stringify([day.date, choiceCount, filters])}
          day={day}
          events={events}
        />
      ) : (
        <ScheduleEmptyState
          day={day}
          isStarredOnly={filters.isStarredOnly}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
