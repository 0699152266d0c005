import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ICON_BUTTON_SIZE = 44;

/**
 * A round button whose `label` is for screen readers. `variant` is 'inset' (on a page), 'raised'
 * (on the map), 'overlay' (on a picture) or 'plain'.
 */
export function IconButton({
  icon,
  label,
  variant = 'inset',
  color,
  iconSize = 22,
  style,
  ...props
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_TARGET - ICON_BUTTON_SIZE) / 2}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon
        name={icon}
        size={iconSize}
        color={color ?? (variant === 'overlay' ? 'onScrim' : 'text')}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    borderRadius: ICON_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inset: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  raised: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
  overlay: { backgroundColor: colors.scrim },
}));
