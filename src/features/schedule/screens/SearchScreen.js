import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { RecyclingList } from '../../../components/RecyclingList';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SearchField } from '../../../components/SearchField';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { StackScreen } from '../../content/components/StackScreen';
import { EventRow } from '../components/EventRow';
import { searchEvents, selectSearchIndex } from '../eventSearch';
import { useOpenEvent } from '../useOpenEvent';

const MAX_QUERY_LENGTH = 100;
const NO_SCROLL_ANCHOR = { disabled: true };

const getEventKey = event => event.id;

function SearchResults({ events, query }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const openEvent = useOpenEvent();
  const renderItem = useCallback(
    ({ item }) => <EventRow event={item} onPress={openEvent} hasWeekday style={styles.row} />,
    [openEvent],
  );

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <RecyclingList
      ref={listRef}
      data={events}
      renderItem={renderItem}
      keyExtractor={getEventKey}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
      ListHeaderComponent={
        <AppText variant="overline" color="textSecondary" style={styles.row}>
          {t('schedule.search.resultCount', { count: events.length })}
        </AppText>
      }
    />
  );
}

function SearchEmptyState({ query }) {
  const { t } = useTranslation();
  const reason = query === '' ? 'start' : 'noResults';

  return (
    <ScrollContent hasBottomInset>
      <EmptyState
        icon={query === '' ? 'magnify' : 'magnify-close'}
        title={t(`schedule.search.${reason}.title`, { query })}
        help={t(`schedule.search.${reason}.help`)}
      />
    </ScrollContent>
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchIndex = useSelector(selectSearchIndex);
  const events = useMemo(() => searchEvents(searchIndex, query), [searchIndex, query]);
  useAnnouncement(query !== '' && t('schedule.search.resultCount', { count: events.length }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <StackScreen title={t('schedule.search.title')}>
        <SearchField
          autoFocus
          label={t('schedule.search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          style={styles.field}
        />
        {events.length > 0 ? (
          <SearchResults events={events} query={query} />
        ) : (
          <SearchEmptyState query={query.trim()} />
        )}
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: { marginHorizontal: GUTTER, marginVertical: SPACING.md },
  row: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
