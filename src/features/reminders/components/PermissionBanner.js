import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../components/ServicesProvider';
import { useToast } from '../../../components/Toast';

/** Returns null until read. Reads again in the foreground, as the attendee leaves to change them. */
function useNotificationSettings() {
  const { appState, notifications } = useServices();
  const [settings, setSettings] = useState(null);

  useEffect(() => {
    const readSettings = () => notifications.getSettings().then(setSettings);
    readSettings();
    return appState.subscribe(isActive => isActive && readSettings());
  }, [appState, notifications]);

  return settings;
}

/** Names the system setting that blocks or delays reminders. Renders nothing if there is none. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { linking, notifications } = useServices();
  const showToast = useToast();
  const settings = useNotificationSettings();
  const showFailure = () => showToast(t('reminders.errors.settings'));

  if (settings?.isAllowed === false) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        text={t('reminders.errors.denied')}
        actionLabel={t('common.openSettings')}
        onPress={() => linking.openSettings().catch(showFailure)}
      />
    );
  }
  if (settings?.canScheduleExactly === false) {
    return (
      <Banner
        tone="info"
        icon="alarm"
        text={t('reminders.inexact')}
        actionLabel={t('reminders.allowAlarms')}
        onPress={() => notifications.openAlarmSettings().catch(showFailure)}
      />
    );
  }
  return null;
}
