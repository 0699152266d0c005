import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

const ZOOM_FACTOR = 1.6;

function SearchingNote() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card aria-live="polite" style={styles.note}>
      <ActivityIndicator size="small" color={colors.info} />
      <AppText variant="label" isCompact>
        {t('map.locating')}
      </AppText>
    </Card>
  );
}

/** The round buttons, within reach of a thumb. `locateMe` is the result of `useLocateMe`. */
export function MapButtons({ bottomInset, isFullScreen, locateMe, onZoom, onToggleFullScreen }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.area, { bottom: bottomInset + SPACING.md }]}>
      {locateMe.isSearching && <SearchingNote />}
      <View style={styles.buttons}>
        <IconButton
          variant="raised"
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={isFullScreen ? t('map.exitFullScreen') : t('map.fullScreen')}
          onPress={onToggleFullScreen}
        />
        <IconButton
          variant="raised"
          icon="plus"
          label={t('map.zoomIn')}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
        <IconButton
          variant="raised"
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        {locateMe.isAvailable && (
          <IconButton
            variant="raised"
            icon={locateMe.dot ? 'crosshairs-gps' : 'crosshairs'}
            color="info"
            label={t('map.locateMe')}
            aria-busy={locateMe.isSearching}
            onPress={locateMe.locate}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
  note: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
  },
});
