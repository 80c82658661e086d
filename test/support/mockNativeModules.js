import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library installs Reanimated's mock, whose shared values lack addListener.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-video', () => require('./fakeVideo'));

// Metro bundles this source. In the CommonJS build, Babel cannot detect every worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
