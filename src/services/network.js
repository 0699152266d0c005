import NetInfo from '@react-native-community/netinfo';

// isConnected is null while unknown.
const getIsConnected = state => state.isConnected !== false;

export function createNetwork() {
  // Without this, the library polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getIsConnected: () => NetInfo.fetch().then(getIsConnected),

    /** Calls `listener(isConnected)` on each change. Returns the function that unsubscribes. */
    subscribe: listener => NetInfo.addEventListener(state => listener(getIsConnected(state))),
  };
}
