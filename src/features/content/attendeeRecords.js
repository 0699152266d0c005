import { createAction } from '@reduxjs/toolkit';
import { selectFestivalId } from './contentSlice';

/** "Clear my data", with payload `{installId}`. Each slice deletes its records of every edition. */
export const attendeeDataCleared = createAction('attendee/dataCleared');

const NO_RECORDS = Object.freeze({});

/**
 * Creates a selector of the current edition's records. `selectRecordsByFestivalId` returns an object
 * keyed by festival id.
 */
export function createEditionSelector(selectRecordsByFestivalId, emptyRecords = NO_RECORDS) {
  return state => selectRecordsByFestivalId(state)[selectFestivalId(state)] ?? emptyRecords;
}
