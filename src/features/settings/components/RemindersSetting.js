import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { PermissionBanner } from '../../reminders/components/PermissionBanner';
import {
  remindersSwitched,
  selectAreRemindersEnabled,
  selectHasReminders,
} from '../../reminders/remindersSlice';
import { SwitchIndicator } from './SwitchIndicator';

export function RemindersSetting() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const isEnabled = useSelector(selectAreRemindersEnabled);
  const hasReminders = useSelector(selectHasReminders);

  return (
    <>
      <Card>
        <ListRow
          role="switch"
          aria-checked={isEnabled}
          leading={!isLargeText && <IconTile icon={isEnabled ? 'bell-ring' : 'bell-off'} />}
          title={t('settings.reminders.title')}
          subtitle={isEnabled ? t('settings.reminders.on') : t('settings.reminders.off')}
          trailing={<SwitchIndicator isOn={isEnabled} />}
          onPress={() => dispatch(remindersSwitched(!isEnabled))}
        />
      </Card>
      {isEnabled && hasReminders && <PermissionBanner />}
    </>
  );
}
