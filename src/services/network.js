import NetInfo from '@react-native-community/netinfo';

// Both platforms start with type "unknown" and report it as not connected; only "none" is offline.
const getIsConnected = state => state.type !== 'none';

export function createNetwork() {
  // Without this, the library polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsConnected: () => NetInfo.fetch().then(getIsConnected),

    /**
     * Calls `listener(isConnected)` at once and on each report, which may repeat the last value.
     * Returns the function that unsubscribes.
     */
    subscribe: listener => NetInfo.addEventListener(state => listener(getIsConnected(state))),
  };
}
