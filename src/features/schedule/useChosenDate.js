import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../components/ServicesProvider';
import { MINUTE_MS } from '../../utils/durations';

const MAX_BACKGROUND_MS = 30 * MINUTE_MS;

/**
 * The day that the attendee chose, or null for the current one. Pressing the open tab, or returning
 * after a long time in the background, chooses null. `choiceCount` also rises when the same day is
 * chosen again, which scrolls back to what is on now.
 */
export function useChosenDate() {
  const navigation = useNavigation();
  const { appState, clock } = useServices();
  const [choice, setChoice] = useState({ chosenDate: null, choiceCount: 0 });
  const chooseDate = useCallback(
    chosenDate => setChoice(({ choiceCount }) => ({ chosenDate, choiceCount: choiceCount + 1 })),
    [],
  );

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && chooseDate(null)),
    [chooseDate, navigation],
  );

  useEffect(() => {
    let backgroundStartMs = clock.now();
    return appState.subscribe(isActive => {
      if (!isActive) {
        backgroundStartMs = clock.now();
      } else if (Math.abs(clock.now() - backgroundStartMs) >= MAX_BACKGROUND_MS) {
        chooseDate(null);
      }
    });
  }, [appState, chooseDate, clock]);

  return { ...choice, chooseDate };
}
