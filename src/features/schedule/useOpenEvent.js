import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens the detail of an event. */
export function useOpenEvent() {
  const navigation = useNavigation();
  return useCallback(
    event => navigation.navigate('EventDetail', { eventId: event.id }),
    [navigation],
  );
}
