/* global afterEach, jest */
require('react-native-reanimated').setUpTests();
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
const { installConsoleGuard } = require('./console-guard');

// The first visit to a screen transpiles its modules, which can outlast the default timeout of one second.
configure({ asyncUtilTimeout: 10_000 });

// Testing Library's own cleanup first yields to the event loop, where pending timers would update state outside act.
afterEach(cleanupAsync);
afterEach(installConsoleGuard(console).assertNoMessages);
