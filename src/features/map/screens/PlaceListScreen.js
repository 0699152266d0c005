import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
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
import { PlaceRow } from '../components/PlaceRow';
import { selectGeoProjection, selectPlaces } from '../mapSelectors';
import { createPlaceEntries, searchPlaceEntries } from '../placeSearch';

const getEntryKey = entry => entry.place.id;

function PlaceList({ entries, onOpenPlace }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <RecyclingList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => (
        <PlaceRow
          place={item.place}
          distanceMeters={item.distanceMeters}
          onPress={onOpenPlace}
          style={styles.row}
        />
      )}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
    />
  );
}

/** Route parameter: `position`, the `{lat, lng}` that orders the places by distance, if known. */
export function PlaceListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const places = useSelector(selectPlaces);
  const projection = useSelector(selectGeoProjection);
  const position = projection && route.params?.position;

  const entries = useMemo(
    () =>
      createPlaceEntries(
        t,
        places,
        position && (place => projection.getDistanceToPlace(position, place)),
      ),
    [places, position, projection, t],
  );
  const results = useMemo(() => searchPlaceEntries(entries, query), [entries, query]);
  const countText = t('map.list.count', { count: results.length });
  useAnnouncement(query !== '' && countText);

  const openPlace = useCallback(
    place => {
      Keyboard.dismiss();
      navigation.popTo('Tabs', { screen: 'Map', params: { placeId: place.id } });
    },
    [navigation],
  );

  return (
    <StackScreen title={t('map.list.title')}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.search}>
          <SearchField label={t('map.list.placeholder')} value={query} onChangeText={setQuery} />
          {results.length > 0 && (
            <AppText variant="overline" color="textSecondary" isCompact>
              {position ? `${countText} · ${t('map.list.nearestFirst')}` : countText}
            </AppText>
          )}
        </View>
        {results.length > 0 ? (
          // The key returns the list to its first result for each query.
          <PlaceList key={query} entries={results} onOpenPlace={openPlace} />
        ) : (
          <ScrollContent hasBottomInset>
            <EmptyState
              icon="map-search-outline"
              title={t('map.list.noResults.title')}
              help={t('map.list.noResults.help')}
              actionLabel={t('map.list.noResults.action')}
              onActionPress={() => setQuery('')}
            />
          </ScrollContent>
        )}
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  row: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
