import { createSelector } from '@reduxjs/toolkit';
import { selectNowMs } from '../content/clockSlice';
import { selectContent } from '../content/contentSlice';
import { selectClaimsById, selectScansByStationId } from './gameSlice';
import { computePoints } from './points';
import { listPrizeOffers } from './prizeOffers';
import { listStationProgress } from './stationProgress';

/** The current edition's scans, latest first. */
export const selectScans = createSelector([selectScansByStationId], scans =>
  Object.values(scans).sort((a, b) => Date.parse(b.scannedAt) - Date.parse(a.scannedAt)),
);

/** The current edition's claims, latest first. */
export const selectClaims = createSelector([selectClaimsById], claims =>
  Object.values(claims).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

export const selectPendingClaims = createSelector([selectClaims], claims =>
  claims.filter(claim => claim.state === 'pending'),
);

export const selectPoints = createSelector([selectScans, selectClaims], computePoints);
export const selectAvailablePoints = state => selectPoints(state).available;

export const selectPrizeOffers = createSelector(
  [state => selectContent(state).prizes, selectClaims, selectAvailablePoints],
  listPrizeOffers,
);

export const selectStationProgress = createSelector(
  [selectContent, selectScansByStationId, selectNowMs],
  listStationProgress,
);
