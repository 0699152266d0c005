import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { TabScreen } from '../../content/components/TabScreen';
import { selectContent } from '../../content/contentSlice';
import { LocationDialog } from '../components/LocationDialog';
import { PlaceSheet } from '../components/PlaceSheet';
import { SiteMap } from '../components/SiteMap';
import { UnpublishedMap } from '../components/UnpublishedMap';
import { useLocateMe } from '../location/useLocateMe';
import { useFullScreen } from '../useFullScreen';
import { useMapSelection } from '../useMapSelection';

/** Route parameters: `{placeId}` selects and centers a place; `{category}` shows only its places. */
export function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const { festival, places, siteMap } = useSelector(selectContent);
  const selection = useMapSelection();
  const locateMe = useLocateMe(selection.showPoint);
  const [isFullScreen, setIsFullScreen] = useFullScreen(siteMap !== null);
  const [sheetTop, setSheetTop] = useState(Infinity);
  const isSheetOnScreen = sheetTop < Infinity;
  const hasPlaces = places.length > 0;

  // The watch stops when the list opens, so the list receives the last position.
  const openList = () => navigation.navigate('PlaceList', { position: locateMe.position });

  return (
    <TabScreen
      title={t('common.tabs.Map')}
      subtitle={festival.venue ?? festival.name}
      actions={
        hasPlaces ? <IconButton icon="magnify" label={t('map.search')} onPress={openList} /> : null
      }
      isHeaderHidden={isFullScreen}
    >
      {siteMap ? (
        <SiteMap
          siteMap={siteMap}
          selection={selection}
          locateMe={locateMe}
          sheetTop={selection.selectedPlace ? sheetTop : Infinity}
          isFullScreen={isFullScreen}
          onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        />
      ) : (
        <UnpublishedMap hasPlaces={hasPlaces} onOpenList={openList} />
      )}
      <PlaceSheet selection={selection} position={locateMe.position} onTopChange={setSheetTop} />
      <LocationDialog
        // iOS presents one modal at a time, so a late failure waits for the sheet to close.
        failure={isSheetOnScreen ? null : locateMe.failure}
        onRetry={locateMe.locate}
        onClose={locateMe.dismissFailure}
      />
    </TabScreen>
  );
}
