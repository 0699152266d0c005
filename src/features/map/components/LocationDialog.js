import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { useServices } from '../../../components/ServicesProvider';
import { useToast } from '../../../components/Toast';
import { useLastValue } from '../useLastValue';

const ICONS = { denied: 'map-marker-off', disabled: 'crosshairs-off', noFix: 'satellite-variant' };

/** Explains a `failure` of `useLocation` and offers its remedy. */
export function LocationDialog({ failure, onRetry, onClose }) {
  const { t } = useTranslation();
  const { linking, location } = useServices();
  const showToast = useToast();
  const shownFailure = useLastValue(failure);
  const isRetryable = shownFailure === 'noFix';

  function openSettings() {
    onClose();
    const result =
      shownFailure === 'denied' ? linking.openSettings() : location.openSystemSettings();
    result.catch(() => showToast(t('map.settingsFailed')));
  }

  return (
    shownFailure && (
      <Dialog
        isVisible={failure !== null}
        icon={ICONS[shownFailure]}
        title={t(`map.locationFailures.${shownFailure}.title`)}
        message={t(`map.locationFailures.${shownFailure}.help`)}
        confirmLabel={isRetryable ? t('common.tryAgain') : t('common.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={isRetryable ? onRetry : openSettings}
        onClose={onClose}
      />
    )
  );
}
