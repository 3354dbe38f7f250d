require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// Registered before Testing Library's own hook, which runs the event loop once outside `act` and only then unmounts.
// A pending response or timer would update the tree in between.
afterEach(() => cleanup());

const { cleanup, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  require('@react-native-async-storage/async-storage/jest').clearAllMockStorages();
});
