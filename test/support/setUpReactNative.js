import 'react-native-gesture-handler/jestSetup';
import { Dimensions, Modal } from 'react-native';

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

// The preset reports twice the usual text size, which selects the large-text layouts.
const windowMetrics = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: windowMetrics, screen: windowMetrics });

// React captures a stack for every element, and Jest's limit of 100 frames dominates render time.
Error.stackTraceLimit = 10;

// The stack navigator reads the deprecated InteractionManager on import, which warns once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(jest.requireActual('react-native'), 'InteractionManager');
warnSpy.mockRestore();

// fontkit keeps the setTimeout that it finds on import, so a PDF would ignore fake timers.
jest.mock('@pdf-lib/fontkit', () => {
  const currentSetTimeout = global.setTimeout;
  global.setTimeout = (...args) => global.setTimeout(...args);
  const fontkit = jest.requireActual('@pdf-lib/fontkit');
  global.setTimeout = currentSetTimeout;
  return fontkit;
});
