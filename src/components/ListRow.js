import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of `leading` (usually an IconTile), title, subtitle and `trailing`. With `onPress` it is a
 * button, which ends in a chevron unless `trailing` is given.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-right" size={22} color="textTertiary" />;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="subheading" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A card with a divider between its rows. */
export function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
