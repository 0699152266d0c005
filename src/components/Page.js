import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';

export function Page({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.page, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
