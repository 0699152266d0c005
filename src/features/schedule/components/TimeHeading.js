import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useDateFormat } from '../../content/useDateFormat';

/** Names the weekday when `startMs` is not on the calendar date `dayDate`, as after midnight. */
export function TimeHeading({ startMs, dayDate }) {
  const styles = useStyles();
  const { formatTime, formatWeekday, getDate } = useDateFormat();
  const date = getDate(startMs);

  return (
    <View style={styles.heading}>
      <AppText variant="subheading" role="heading">
        {formatTime(startMs)}
        {date !== dayDate && (
          <AppText variant="label" color="textSecondary">
            {` · ${formatWeekday(date)}`}
          </AppText>
        )}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
