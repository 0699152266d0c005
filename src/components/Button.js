import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  destructiveText: 'error',
};

/** `variant` is a key of LABEL_COLORS. 'destructiveText' has no fill. */
export function Button({ label, icon, variant = 'primary', disabled = false, style, ...props }) {
  const styles = useStyles();
  const color = disabled ? 'textTertiary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[disabled ? 'secondary' : variant], style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="subheading" color={color} align="center" isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.inset, borderColor: colors.border },
  destructive: { backgroundColor: colors.errorFill },
  label: { flexShrink: 1 },
}));
