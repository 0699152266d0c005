import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesProvider';
import { getZoneOffsetMs } from '../../../utils/zonedTime';
import { selectFestival } from '../../content/contentSlice';

/** Shown when the phone's time zone differs from the festival's at `epochMs`. */
export function FestivalTimeNote({ epochMs, style }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useSelector(selectFestival);

  if (clock.getUtcOffsetMs(epochMs) === getZoneOffsetMs(epochMs, timeZone)) {
    return null;
  }
  return (
    <View style={[styles.note, style]}>
      <Icon name="earth" size={16} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" isCompact style={styles.text}>
        {t('schedule.festivalTime', { timeZone })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
