import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { useDateFormat } from '../../content/useDateFormat';
import { getEventBadges } from '../eventBadges';
import { formatEventTimes } from '../eventLabels';
import { useEventAppearance } from '../useEventAppearance';

const MIN_TEXT_WIDTH = 90;
const NARROW_BLOCK_WIDTH = 96;

/** `scrollX` is the timeline's Animated offset; the text follows it to stay in view. */
export const TimelineBlock = memo(function TimelineBlock({ block, scrollX, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateFormat = useDateFormat();
  const { event, ...frame } = block;
  const appearance = useEventAppearance(event);
  const { status, stageName, isStarred, isChanged, hasClash } = appearance;

  const translateX = useMemo(() => {
    const maxShift = Math.max(0, block.width - MIN_TEXT_WIDTH);
    return scrollX.interpolate({
      inputRange: [block.left, block.left + maxShift + 1],
      outputRange: [0, maxShift],
      extrapolate: 'clamp',
    });
  }, [block, scrollX]);

  const times = formatEventTimes(dateFormat, event);
  const states = [
    isStarred && t('schedule.starred'),
    ...getEventBadges(t, appearance).map(badge => badge.label),
  ];
  const isInactive = status === 'ended' || status === 'cancelled';
  const isHighlighted = isStarred && !isInactive;
  const isNarrow = block.width < NARROW_BLOCK_WIDTH;
  const detailColor = isHighlighted ? 'onAccent' : 'textSecondary';
  const titleColor = isHighlighted || isInactive ? detailColor : 'text';

  return (
    <Touchable
      aria-label={[event.title, times, stageName, ...states].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[
        styles.block,
        frame,
        isNarrow && styles.narrow,
        isInactive && styles.inactive,
        isHighlighted && styles.highlighted,
      ]}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <AppText
          variant={isNarrow ? 'caption' : 'label'}
          color={titleColor}
          numberOfLines={2}
          isCompact
          style={[styles.title, status === 'cancelled' && styles.struckThrough]}
        >
          {event.title}
        </AppText>
        <View style={styles.details}>
          {isStarred && <Icon name="star" size={13} color={detailColor} />}
          {hasClash && <Icon name="call-split" size={13} color={detailColor} />}
          {isChanged && (
            <Icon
              name="swap-horizontal"
              size={13}
              color={isHighlighted ? detailColor : 'warning'}
            />
          )}
          <AppText
            variant="detail"
            color={detailColor}
            numberOfLines={1}
            isCompact
            style={styles.times}
          >
            {isNarrow ? dateFormat.formatTime(event.startMs) : times}
          </AppText>
        </View>
      </Animated.View>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  block: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  narrow: { paddingHorizontal: SPACING.xs },
  inactive: { backgroundColor: colors.page },
  highlighted: { backgroundColor: colors.accent, borderColor: colors.accent },
  title: { lineHeight: 16 },
  struckThrough: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 1 },
  times: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
}));
