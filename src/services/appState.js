import { AppState } from 'react-native';

// iOS is "inactive" under a permission prompt or the app switcher, while still in the foreground.
const isForegroundState = state => state !== 'background';

export function createAppState() {
  return {
    getIsActive: () => isForegroundState(AppState.currentState),

    /**
     * Calls `listener(isActive)` on each change. iOS repeats true after being inactive, and Android
     * reports false under a permission prompt. Returns the function that unsubscribes.
     */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(isForegroundState(state));
        }
      });
      return () => subscription.remove();
    },
  };
}
