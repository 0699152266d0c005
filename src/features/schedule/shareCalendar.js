import { selectContent } from '../content/contentSlice';
import { selectStarredEvents } from '../stars/starSelectors';
import { createCalendarFile } from './calendarFile';

/** Opens the share sheet with the starred events of all days as an .ics file. */
export const shareCalendar =
  () =>
  (dispatch, getState, { clock, share }) => {
    const content = selectContent(getState());
    return share.shareFile({
      title: content.festival.name,
      fileName: 'stagehop.ics',
      mimeType: 'text/calendar',
      text: createCalendarFile(selectStarredEvents(getState()), content, clock.now()),
    });
  };
