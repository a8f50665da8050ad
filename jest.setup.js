// Only rendering libraries are mocked. Device capabilities reach App through its `services` prop.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 3000 });
