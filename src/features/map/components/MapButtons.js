import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ICON_BUTTON_SIZE, IconButton } from '../../../components/IconButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';

export const BUTTON_ROW_HEIGHT = ICON_BUTTON_SIZE + SPACING.md;

const ZOOM_FACTOR = 1.6;

function SearchingNote() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(t('map.locating'));

  return (
    <View style={[styles.pill, styles.note]}>
      <ActivityIndicator size="small" color={colors.info} />
      <AppText variant="label" isCompact>
        {t('map.locating')}
      </AppText>
    </View>
  );
}

function ZoomButtons({ onZoom }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.pill, styles.zoomButtons]}>
      <IconButton
        variant="plain"
        icon="minus"
        label={t('map.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <View style={styles.divider} />
      <IconButton
        variant="plain"
        icon="plus"
        label={t('map.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

/** The buttons along the bottom edge. `locateMe` is the result of `useLocateMe`. */
export function MapButtons({ bottomInset, isFullScreen, locateMe, onZoom, onToggleFullScreen }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.area, { bottom: bottomInset + SPACING.md }]}>
      {locateMe.isSearching && <SearchingNote />}
      <View style={styles.row}>
        <ZoomButtons onZoom={onZoom} />
        <IconButton
          variant="raised"
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={isFullScreen ? t('map.exitFullScreen') : t('map.fullScreen')}
          onPress={onToggleFullScreen}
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

const useStyles = createStylesHook(colors => ({
  area: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  zoomButtons: { marginRight: 'auto', gap: 2, paddingHorizontal: 2 },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
  note: { alignSelf: 'flex-end', gap: SPACING.sm, padding: SPACING.md },
}));
