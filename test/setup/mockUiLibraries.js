import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports its dismissal, as the real one does on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = require('@react-native/jest-preset/jest/mocks/Modal');

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

setUpTests();
