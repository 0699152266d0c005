import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { useToast } from '../../../components/Toast';
import { SPACING } from '../../../theme/metrics';
import { selectStarredEvents } from '../../stars/starSelectors';
import { shareCalendar } from '../shareCalendar';

export function CalendarExportRow({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const count = useSelector(state => selectStarredEvents(state).length);

  function exportCalendar() {
    dispatch(shareCalendar()).catch(() => showToast(t('schedule.export.failed')));
  }

  return (
    count > 0 && (
      <View style={[styles.row, style]}>
        <AppText variant="detail" color="textSecondary" isCompact style={styles.count}>
          {t('schedule.export.count', { count })}
        </AppText>
        <Chip
          icon="calendar-export"
          iconColor="accentText"
          label={t('schedule.export.action')}
          onPress={exportCalendar}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { flex: 1 },
});
