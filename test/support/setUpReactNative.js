import 'react-native-gesture-handler/jestSetup';
import { Modal } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset runs as iOS, but its Modal mock omits the onDismiss call that iOS makes.
Modal.prototype.componentDidUpdate = function notifyDismissal(previousProps) {
  const { visible, onDismiss } = this.props;
  if (previousProps.visible && !visible) onDismiss?.();
};
