import { createAction, createSlice } from '@reduxjs/toolkit';
import { toTimestamp } from '../../utils/timestamps';
import { attendeeDataCleared, createEditionSelector } from '../content/attendeeRecords';
import { selectContent, selectFestivalId } from '../content/contentSlice';
import { getEventState } from './starChanges';

/** Payload `{festivalId, eventId}`. The reminders slice also handles it. */
export const eventUnstarred = createAction('stars/eventUnstarred');

/**
 * Stars by festival id, then by event id. A star is `{eventId, createdAt, title, startsAt, stageId,
 * stageName}` as of starring, plus `seenState`, the event's state when the attendee last saw it.
 */
const starsSlice = createSlice({
  name: 'stars',
  initialState: {},
  reducers: {
    eventStarred(state, { payload: { festivalId, star } }) {
      state[festivalId] ??= {};
      state[festivalId][star.eventId] ??= star;
    },
    changesSeen(state, { payload: { festivalId, changes } }) {
      for (const { eventId, currentState } of changes) {
        state[festivalId][eventId].seenState = currentState;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventUnstarred, (state, { payload: { festivalId, eventId } }) => {
        delete state[festivalId]?.[eventId];
      })
      .addCase(attendeeDataCleared, () => ({})),
});

export const starsReducer = starsSlice.reducer;

export const selectStars = createEditionSelector(state => state.stars);
export const selectStar = (state, eventId) => selectStars(state)[eventId];

/** Does nothing if the event is already starred. */
export const starEvent =
  eventId =>
  (dispatch, getState, { clock }) => {
    const { festival, eventsById, stagesById } = selectContent(getState());
    const event = eventsById.get(eventId);
    const seenState = getEventState(event, stagesById);
    const star = {
      eventId,
      createdAt: toTimestamp(clock.now()),
      title: event.title,
      startsAt: event.startsAt,
      stageId: event.stageId,
      stageName: seenState.stageName,
      seenState,
    };
    dispatch(starsSlice.actions.eventStarred({ festivalId: festival.id, star }));
  };

export const toggleStar = eventId => (dispatch, getState) =>
  dispatch(
    selectStar(getState(), eventId)
      ? eventUnstarred({ festivalId: selectFestivalId(getState()), eventId })
      : starEvent(eventId),
  );

/** `changes` are items of `findUnseenChanges`. */
export const markChangesSeen = changes => (dispatch, getState) =>
  dispatch(starsSlice.actions.changesSeen({ festivalId: selectFestivalId(getState()), changes }));
