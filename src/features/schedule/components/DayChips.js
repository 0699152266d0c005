import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { GUTTER, RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useDateFormat } from '../../content/useDateFormat';

const CHIP_MIN_WIDTH = 64;
const NARROW_SCREEN_WIDTH = 360;

function DayChip({ date, isToday, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const { formatLongDate, formatShortDate, formatShortWeekday } = useDateFormat();

  return (
    <Touchable
      aria-label={
        isToday ? `${t('schedule.today')}, ${formatLongDate(date)}` : formatLongDate(date)
      }
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText
        variant="overline"
        color={isSelected ? 'accentText' : 'textSecondary'}
        isCompact
        style={styles.weekday}
      >
        {isToday ? t('schedule.today') : formatShortWeekday(date)}
      </AppText>
      <AppText
        variant={isNarrowScreen ? 'label' : 'subheading'}
        color={isSelected ? 'accentText' : 'text'}
        isCompact
      >
        {formatShortDate(date)}
      </AppText>
    </Touchable>
  );
}

export function DayChips({ days, selectedDate, todayDate, onSelect }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  function revealChip({ nativeEvent }) {
    const x = Math.max(0, nativeEvent.layout.x - CHIP_MIN_WIDTH);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {days.map(({ date }) => (
        <DayChip
          key={date}
          date={date}
          isToday={date === todayDate}
          isSelected={date === selectedDate}
          onLayout={date === selectedDate ? revealChip : undefined}
          onPress={() => onSelect(date)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 6 },
  chip: {
    flexGrow: 1,
    minWidth: CHIP_MIN_WIDTH,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
    boxShadow: `0 0 6px ${colors.accentBorder}`,
  },
  weekday: { fontSize: 12 },
}));
