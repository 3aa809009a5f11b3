/* global jest */
require('react-native-reanimated').setUpTests();
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

// The first visit to a screen transpiles its modules, which can outlast the default timeout of one second.
configure({ asyncUtilTimeout: 10_000 });
// Queries settle between a test's steps, so their re-renders must be wrapped in act.
notifyManager.setNotifyFunction((notify) => void act(notify));
