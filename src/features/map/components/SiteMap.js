import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '../../../theme/metrics';
import { OfflineBadge } from '../../content/components/OfflineBadge';
import { createFrame, getAreaCenter, zoomCamera } from '../camera/cameraMath';
import { useCamera } from '../camera/useCamera';
import { useCameraTarget } from '../camera/useCameraTarget';
import { usePlanImage } from '../usePlanImage';
import { CategoryToggles } from './CategoryToggles';
import { BUTTON_ROW_HEIGHT, MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { PlanBanner } from './PlanBanner';

const TOGGLE_ROW_HEIGHT = MIN_TOUCH_TARGET + SPACING.xs;
const BADGE_ROW_HEIGHT = 24;

function MeasuredSiteMap({
  siteMap,
  viewport,
  selection,
  locateMe,
  sheetTop,
  isFullScreen,
  onToggleFullScreen,
}) {
  const safeArea = useSafeAreaInsets();
  const planImage = usePlanImage(siteMap);
  const [bannerHeight, setBannerHeight] = useState(0);
  const { selectedPlace, target } = selection;
  // On a small phone, the banner and the sheet together would leave no room for the pin.
  const hasBanner = planImage.problem !== null && !selectedPlace;
  const controlsHeight = isFullScreen ? safeArea.top + BADGE_ROW_HEIGHT : TOGGLE_ROW_HEIGHT;
  const top = controlsHeight + (hasBanner ? bannerHeight : 0);
  const safeBottom = isFullScreen ? safeArea.bottom : 0;
  const bottom = safeBottom + BUTTON_ROW_HEIGHT;

  const frame = useMemo(
    () =>
      createFrame({ siteMap, viewport, insets: { top, bottom }, sheetTop: sheetTop - viewport.y }),
    [bottom, sheetTop, siteMap, top, viewport],
  );
  const camera = useCamera(frame);
  useCameraTarget({ camera, frame, target, isLocked: Boolean(selectedPlace) });

  function zoomBy(factor) {
    camera.animateTo(zoomCamera(frame, camera.getDestination(), factor, getAreaCenter(frame)));
  }

  return (
    <>
      <MapCanvas
        frame={frame}
        camera={camera}
        planImage={planImage}
        edgeColor={siteMap.edgeColor}
        places={selection.shownPlaces}
        selectedPlace={selectedPlace}
        dot={locateMe.dot}
        onOpenPlace={selection.openPlace}
      />
      {isFullScreen && <StatusBarScrim />}
      <View style={styles.topControls}>
        {isFullScreen ? (
          <View style={[styles.badgeRow, { paddingTop: safeArea.top + SPACING.sm }]}>
            <OfflineBadge />
          </View>
        ) : (
          <CategoryToggles
            hiddenCategories={selection.hiddenCategories}
            firstCategory={selection.requestedCategory}
            onChange={selection.setHiddenCategories}
          />
        )}
        {hasBanner && (
          <View onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}>
            <PlanBanner planImage={planImage} />
          </View>
        )}
      </View>
      <MapButtons
        bottomInset={safeBottom}
        isFullScreen={isFullScreen}
        locateMe={locateMe}
        onZoom={zoomBy}
        onToggleFullScreen={onToggleFullScreen}
      />
    </>
  );
}

/**
 * The map with its controls. `selection` and `locateMe` are the results of `useMapSelection` and
 * `useLocateMe`; `sheetTop` is where the place sheet starts in the window, or Infinity.
 */
export function SiteMap(props) {
  const [viewport, setViewport] = useState(null);

  function measureViewport({ nativeEvent: { layout } }) {
    // A hidden tab can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setViewport(layout);
    }
  }

  return (
    <View testID="map-viewport" onLayout={measureViewport} style={styles.viewport}>
      {viewport && <MeasuredSiteMap viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  topControls: {
    position: 'absolute',
    top: SPACING.xs,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  badgeRow: { alignItems: 'center', paddingHorizontal: GUTTER, pointerEvents: 'none' },
});
