import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { IconTile } from '../../../components/IconTile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/Toast';
import { useTheme } from '../../../theme/ThemeProvider';
import { selectNowMs } from '../../content/clockSlice';
import { selectContent } from '../../content/contentSlice';
import { selectLastUpdateMs } from '../../content/deviceSlice';
import { useDateFormat } from '../../content/useDateFormat';
import { useManualSync } from '../../content/useManualSync';

export function ContentSettings() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const { formatRelativeTime } = useDateFormat();
  const { isSyncing, startSync } = useManualSync();
  const version = useSelector(state => selectContent(state).manifest.version);
  const time = useSelector(state =>
    formatRelativeTime(selectLastUpdateMs(state), selectNowMs(state)),
  );

  async function checkForUpdates() {
    const result = await startSync();
    showToast(t(`settings.content.results.${result}`));
  }

  return (
    <ListGroup>
      <ListRow
        accessible
        leading={<IconTile icon="calendar-check" />}
        title={t('settings.content.version', { version })}
        subtitle={t('settings.content.lastUpdate', { time })}
      />
      <ListRow
        leading={<IconTile icon="refresh" />}
        title={isSyncing ? t('content.checking') : t('settings.content.check')}
        titleColor="accentText"
        trailing={isSyncing ? <ActivityIndicator color={colors.accentText} /> : null}
        aria-busy={isSyncing}
        disabled={isSyncing}
        onPress={checkForUpdates}
      />
    </ListGroup>
  );
}
