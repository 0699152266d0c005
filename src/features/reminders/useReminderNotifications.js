import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../components/ServicesProvider';
import { selectContent } from '../content/contentSlice';
import { selectAreRecordsLoaded } from '../content/storageSlice';
import { reconcileReminders } from './reconcileReminders';
import { selectAreRemindersEnabled, selectReminders } from './remindersSlice';

/** Keeps the phone's notifications current, and opens the event of a tapped one. */
export function useReminderNotifications() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { appState, notifications } = useServices();
  const { language } = useTranslation().i18n;
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const content = useSelector(selectContent);
  const isEnabled = useSelector(selectAreRemindersEnabled);
  const reminders = useSelector(selectReminders);

  useEffect(() => {
    dispatch(reconcileReminders());
  }, [dispatch, areRecordsLoaded, content, isEnabled, language, reminders]);

  useEffect(
    () => appState.subscribe(isActive => isActive && dispatch(reconcileReminders())),
    [appState, dispatch],
  );

  useEffect(
    () =>
      notifications.subscribeToPresses(({ eventId }) =>
        navigation.navigate('EventDetail', { eventId }),
      ),
    [navigation, notifications],
  );
}
