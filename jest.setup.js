import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// React Native's Jest host components have no layout to measure.
jest.mock('./src/components/modal/getAnchorBelow', () => ({
  getAnchorBelow: () => ({ x: 0, y: 0 }),
}));
jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('./test/FakeModal'),
);
