/** Positions for the sample festival's site plan. */
export const SAMPLE_POSITIONS = {
  meadow: { lat: 52.20145, lng: 18.6535, accuracyMeters: 25 },
  mainGate: { lat: 52.19735, lng: 18.6541, accuracyMeters: 8 },
  approximate: { lat: 52.2001, lng: 18.6548, accuracyMeters: 150 },
  offSite: { lat: 52.2215, lng: 18.635, accuracyMeters: 15 },
};

/** As on a phone, a watch gets no fix without permission or with location services off. */
export function createFakeLocation() {
  const watches = new Set();
  let position = SAMPLE_POSITIONS.meadow;
  let isEnabled = true;
  let isAllowed = true;
  let wasRequested = false;

  function getStatus() {
    if (!isEnabled) {
      return 'disabled';
    }
    return wasRequested && isAllowed ? 'granted' : 'denied';
  }

  function notifyWatches() {
    for (const { onPosition, onFailure } of [...watches]) {
      if (getStatus() !== 'granted') {
        onFailure(getStatus());
      } else if (position) {
        onPosition(position);
      }
    }
  }

  const location = {
    systemSettingsOpenCount: 0,

    async requestPermission() {
      wasRequested = true;
      return getStatus();
    },

    async openSystemSettings() {
      location.systemSettingsOpenCount += 1;
    },

    watchPosition(onPosition, onFailure) {
      const watch = { onPosition, onFailure };
      watches.add(watch);
      Promise.resolve().then(notifyWatches);
      return () => {
        watches.delete(watch);
      };
    },

    getWatchCount: () => watches.size,
    getWasRequested: () => wasRequested,

    /** `value` is `{lat, lng, accuracyMeters}`, or null for no fix. */
    setPosition(value) {
      position = value;
      notifyWatches();
    },

    setIsEnabled(value) {
      isEnabled = value;
      notifyWatches();
    },

    /** Sets the attendee's answer to the permission prompt. */
    setIsAllowed(value) {
      isAllowed = value;
      notifyWatches();
    },
  };
  return location;
}
