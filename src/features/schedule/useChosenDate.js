import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

/**
 * The day that the attendee chose, or null for the current one. Pressing the open tab chooses null.
 * `choiceCount` also rises when the same day is chosen again, which scrolls back to what is on now.
 */
export function useChosenDate() {
  const navigation = useNavigation();
  const [choice, setChoice] = useState({ chosenDate: null, choiceCount: 0 });
  const chooseDate = useCallback(
    chosenDate => setChoice(({ choiceCount }) => ({ chosenDate, choiceCount: choiceCount + 1 })),
    [],
  );

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && chooseDate(null)),
    [chooseDate, navigation],
  );

  return { ...choice, chooseDate };
}
