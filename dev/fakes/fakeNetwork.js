import { createListenerSet } from './createListenerSet';

export function createFakeNetwork() {
  const { subscribe, emit } = createListenerSet();
  let isConnected = true;

  return {
    getIsConnected: async () => isConnected,

    subscribe(listener) {
      listener(isConnected);
      return subscribe(listener);
    },

    setIsConnected(value) {
      isConnected = value;
      emit(value);
    },
  };
}
