import { createListenerSet } from './createListenerSet';

export function createFakeAppState() {
  const { subscribe, emit } = createListenerSet();
  let isActive = true;

  return {
    getIsActive: () => isActive,
    subscribe,

    setIsActive(value) {
      isActive = value;
      emit(value);
    },
  };
}
