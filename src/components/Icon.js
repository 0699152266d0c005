import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme/ThemeProvider';

/** A decorative Material Design icon. `color` is a theme color name or a color from src/theme. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}
