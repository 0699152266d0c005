import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectContent } from '../../content/contentSlice';
import { selectScansByStationId } from '../../game/gameSlice';

/** The points of each game station at a place, earned or still available. */
export function PlaceStations({ placeId }) {
  const { t } = useTranslation();
  const { stations } = useSelector(selectContent);
  const scansByStationId = useSelector(selectScansByStationId);

  return stations
    .filter(station => station.placeId === placeId)
    .map(({ id, points }) => {
      const scan = scansByStationId[id];
      return (
        <Banner
          key={id}
          tone={scan ? 'success' : 'accent'}
          icon={scan ? 'check-circle' : 'qrcode-scan'}
          text={
            scan
              ? t('map.stationFound', { count: scan.points })
              : t('map.stationOpen', { count: points })
          }
        />
      );
    });
}
