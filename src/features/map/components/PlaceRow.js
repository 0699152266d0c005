import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatDistance } from '../location/distance';
import { getCategoryName, getPlaceCategory } from '../placeCategories';
import { PlaceIcon } from './PlaceIcon';

/** `onPress` receives the place. */
export const PlaceRow = memo(function PlaceRow({ place, distanceMeters = null, onPress, style }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const categoryName = getCategoryName(t, place);
  const distance = distanceMeters === null ? null : formatDistance(t, distanceMeters);
  const distanceText = (
    <AppText variant="label" color="textSecondary" isTabular>
      {distance}
    </AppText>
  );

  return (
    <Card style={style}>
      <ListRow
        aria-label={[place.name, categoryName, distance].filter(Boolean).join(', ')}
        leading={<PlaceIcon category={getPlaceCategory(place)} size={40} />}
        title={place.name}
        subtitle={distance && isLargeText ? `${categoryName}\n${distance}` : categoryName}
        trailing={distance && !isLargeText ? distanceText : undefined}
        onPress={() => onPress(place)}
      />
    </Card>
  );
});
