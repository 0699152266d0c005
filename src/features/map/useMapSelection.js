import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToast } from '../../components/Toast';
import { selectPlace, selectPlaces } from './mapSelectors';
import { CATEGORY_ORDER, getPlaceCategory } from './placeCategories';

/**
 * What the map shows: its categories, the selected place and the camera's target. It applies the
 * route parameters `{placeId}` and `{category}`, then clears them so that a request can repeat.
 */
export function useMapSelection() {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const { placeId, category } = useRoute().params ?? {};
  const places = useSelector(selectPlaces);
  const [hiddenCategories, setHiddenCategories] = useState([]);
  const [requestedCategory, setRequestedCategory] = useState(null);
  const [selection, setSelection] = useState(null);
  const [target, setTarget] = useState(null);
  const selectedPlace = useSelector(state => selectPlace(state, selection?.placeId));

  const openPlace = useCallback((place, { coveredPlaces = [], zoom = 'keep' } = {}) => {
    setSelection({ placeId: place.id, coveredPlaces });
    setTarget({ points: [place], zoom });
  }, []);
  const closePlace = useCallback(() => setSelection(null), []);

  function showPoint(point) {
    // An open sheet keeps its own pin in view.
    if (!selectedPlace) {
      setTarget({ points: [point], zoom: 'in' });
    }
  }

  useEffect(() => {
    if (!placeId && !category) {
      return;
    }
    navigation.setParams({ placeId: undefined, category: undefined });
    const matches = places.filter(place =>
      placeId ? place.id === placeId : getPlaceCategory(place) === category,
    );
    if (matches.length === 0) {
      closePlace();
      showToast(t('map.notOnMap'));
    } else if (placeId) {
      setHiddenCategories(hidden => hidden.filter(other => other !== getPlaceCategory(matches[0])));
      openPlace(matches[0], { zoom: 'in' });
    } else {
      closePlace();
      setHiddenCategories(CATEGORY_ORDER.filter(other => other !== category));
      setRequestedCategory(category);
      setTarget({ points: matches, zoom: 'fit' });
    }
  }, [category, closePlace, navigation, openPlace, placeId, places, showToast, t]);

  const shownPlaces = useMemo(
    () => places.filter(place => !hiddenCategories.includes(getPlaceCategory(place))),
    [hiddenCategories, places],
  );

  return {
    shownPlaces,
    hiddenCategories,
    setHiddenCategories,
    requestedCategory,
    selectedPlace,
    coveredPlaces: selection?.coveredPlaces,
    target,
    openPlace,
    closePlace,
    showPoint,
  };
}
