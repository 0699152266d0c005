import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createDateFormat } from '../../utils/dateFormat';
import { selectFestival } from './contentSlice';

/** Returns the date formatters for the festival's time zone and the current language. */
export function useDateFormat() {
  const { t } = useTranslation();
  const timeZone = useSelector(state => selectFestival(state).timeZone);
  return useMemo(() => createDateFormat(t, timeZone), [t, timeZone]);
}
