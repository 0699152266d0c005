import { PLACE_CATEGORIES } from '../../api/schemas';

export const CATEGORY_ICONS = {
  stage: 'music',
  food: 'food',
  info: 'information-variant',
  medical: 'medical-bag',
  toilet: 'human-male-female',
  entry: 'door-open',
  station: 'qrcode',
  prizeDesk: 'gift',
  other: 'map-marker',
};

/** The order of the toggles and the list, and the priority of pins that overlap. */
export const CATEGORY_ORDER = [
  'stage',
  'food',
  'medical',
  'toilet',
  'entry',
  'info',
  'prizeDesk',
  'station',
  'other',
];

/** Returns 'other' for a category that this version of the app does not know. */
export function getPlaceCategory(place) {
  return PLACE_CATEGORIES.includes(place.category) ? place.category : 'other';
}

export function getCategoryName(t, place) {
  return t(`map.categoryNames.${getPlaceCategory(place)}`);
}
