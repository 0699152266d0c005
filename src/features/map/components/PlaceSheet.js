import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../theme/metrics';
import { formatDistance } from '../location/distance';
import { selectGeoProjection, selectPlaceEvents } from '../mapSelectors';
import { getCategoryName } from '../placeCategories';
import { useLastValue } from '../useLastValue';
import { PlaceRow } from './PlaceRow';
import { PlaceStations } from './PlaceStations';
import { StageEvents } from './StageEvents';

// iOS ignores taps on a fully transparent backdrop.
const BACKDROP_OPACITY = 0.05;
// The body scrolls beyond this share of the window, which leaves room for the pin.
const MAX_BODY_HEIGHT_RATIO = 0.44;

function PlaceDetails({ place, coveredPlaces, onOpenPlace }) {
  const { t } = useTranslation();
  const events = useSelector(state => selectPlaceEvents(state, place.id));

  function openCoveredPlace(coveredPlace) {
    const otherPlaces = coveredPlaces.filter(other => other !== coveredPlace);
    onOpenPlace(coveredPlace, { coveredPlaces: [place, ...otherPlaces] });
  }

  return (
    <>
      {place.description ? (
        <AppText color="textSecondary" style={styles.description}>
          {place.description}
        </AppText>
      ) : null}
      {events && <StageEvents events={events} />}
      <PlaceStations placeId={place.id} />
      {coveredPlaces.length > 0 && <SectionHeading title={t('map.alsoHere')} />}
      {coveredPlaces.map(coveredPlace => (
        <PlaceRow key={coveredPlace.id} place={coveredPlace} onPress={openCoveredPlace} />
      ))}
    </>
  );
}

/**
 * The selected place.
 * `onTopChange` receives the sheet's top edge in the window, and Infinity once it has closed.
 */
export function PlaceSheet({ selection, position, onTopChange }) {
  const { t } = useTranslation();
  const windowHeight = useSafeAreaFrame().height;
  const projection = useSelector(selectGeoProjection);
  const place = useLastValue(selection.selectedPlace);
  const coveredPlaces = useLastValue(selection.coveredPlaces);

  if (!place) {
    return null;
  }
  const distance =
    position && projection && formatDistance(t, projection.getDistanceToPlace(position, place));
  const subtitleParts = [getCategoryName(t, place), distance && t('map.away', { distance })];

  return (
    <Sheet
      isVisible={Boolean(selection.selectedPlace)}
      title={place.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      backdropOpacity={BACKDROP_OPACITY}
      onClose={selection.closePlace}
      onLayout={({ nativeEvent: { layout } }) => onTopChange(windowHeight - layout.height)}
      onHidden={() => onTopChange(Infinity)}
    >
      <ScrollView
        nestedScrollEnabled
        style={{ maxHeight: windowHeight * MAX_BODY_HEIGHT_RATIO }}
        contentContainerStyle={styles.body}
      >
        <PlaceDetails
          place={place}
          coveredPlaces={coveredPlaces}
          onOpenPlace={selection.openPlace}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm },
  description: { marginBottom: SPACING.xs },
});
