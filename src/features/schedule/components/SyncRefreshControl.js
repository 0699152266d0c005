import { RefreshControl } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';
import { useManualSync } from '../../content/useManualSync';

/** Pull-to-refresh that syncs. On Android the scroll view passes itself in as `children`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const { isSyncing, startSync } = useManualSync();

  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.accentText}
      colors={[colors.onAccent]}
      progressBackgroundColor={colors.accent}
    />
  );
}
