import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../../components/Badge';
import { selectNowMs } from '../clockSlice';
import { selectIsOffline } from '../contentSlice';
import { selectLastUpdateMs } from '../deviceSlice';
import { useDateFormat } from '../useDateFormat';

/** Renders nothing while the app is online. */
export function OfflineBadge() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const time = useSelector(state =>
    selectIsOffline(state)
      ? formatRelativeTime(selectLastUpdateMs(state), selectNowMs(state))
      : null,
  );

  return (
    time && (
      <Badge
        tone="warning"
        icon="cloud-off-outline"
        label={t('content.offline', { time })}
        isOpaque
      />
    )
  );
}
