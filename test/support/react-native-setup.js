/* global beforeEach, jest */
require('react-native-reanimated').setUpTests();
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

// The first visit to a screen transpiles its modules, which can outlast the default timeout of one second.
configure({ asyncUtilTimeout: 10_000 });
// Queries settle between a test's steps, so their re-renders must be wrapped in act.
notifyManager.setNotifyFunction((notify) => void act(notify));
// Screen tests run on real timers, so lists and sheets update at any await. Tests wait for them with findBy, and
// Testing Library sets this flag itself for the duration of each act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
