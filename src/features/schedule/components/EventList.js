import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { RecyclingList } from '../../../components/RecyclingList';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { selectNowMs } from '../../content/clockSlice';
import { findCurrentHeadingIndex, groupEventsByStart } from '../scheduleItems';
import { useOpenEvent } from '../useOpenEvent';
import { EventRow } from './EventRow';
import { SyncRefreshControl } from './SyncRefreshControl';
import { TimeHeading } from './TimeHeading';

const getItemKey = item => item.key;
const getItemType = item => (item.event ? 'event' : 'heading');

/** The events of `day` by start time. On the current day it opens at what is on now. */
export function EventList({ day, events }) {
  const store = useStore();
  const openEvent = useOpenEvent();
  const items = useMemo(() => groupEventsByStart(events), [events]);
  const [initialIndex] = useState(() => {
    const nowMs = selectNowMs(store.getState());
    return nowMs < day.endMs ? findCurrentHeadingIndex(items, nowMs) : 0;
  });

  const renderItem = useCallback(
    ({ item }) =>
      item.event ? (
        <EventRow event={item.event} onPress={openEvent} style={styles.row} />
      ) : (
        <TimeHeading startMs={item.startMs} dayDate={day.date} />
      ),
    [day.date, openEvent],
  );

  return (
    <RecyclingList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      initialScrollIndex={initialIndex}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  row: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
