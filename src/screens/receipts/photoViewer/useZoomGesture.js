import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_DISTANCE = 24;

// Keeps the edges of the scaled frame outside the viewport.
const clampOffset = (offset, length, scale) => {
  'worklet';

  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
};

// The offset at which the point under `focus` stays there when the scale changes.
const getZoomedOffset = ({ offset, focus, length, scale, newScale }) => {
  'worklet';

  const centeredFocus = focus - length / 2;
  const newOffset = centeredFocus - ((centeredFocus - offset) * newScale) / scale;
  return clampOffset(newOffset, length, newScale);
};

/**
 * Pinch and double-tap zoom. A drag pans a zoomed photo, and is a swipe otherwise.
 * @param {{width: number, height: number}} viewport
 * @param {(step: 1 | -1) => void} onSwipe
 * @returns {{gesture: import('react-native-gesture-handler').ComposedGesture, transform: object[]}}
 */
export const useZoomGesture = ({ width, height }, onSwipe) => {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const isSwipe = useSharedValue(false);

  const getOffsets = (newScale, focusX, focusY) => {
    'worklet';

    const scales = { scale: scale.get(), newScale };
    return {
      x: getZoomedOffset({ offset: translateX.get(), focus: focusX, length: width, ...scales }),
      y: getZoomedOffset({ offset: translateY.get(), focus: focusY, length: height, ...scales }),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';

      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offsets = getOffsets(newScale, focalX, focalY);
      isSwipe.set(false);
      scale.set(newScale);
      translateX.set(offsets.x);
      translateY.set(offsets.y);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';

      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = getOffsets(newScale, x, y);
      scale.set(withTiming(newScale));
      translateX.set(withTiming(offsets.x));
      translateY.set(withTiming(offsets.y));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';

      isSwipe.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';

      translateX.set(clampOffset(translateX.get() + changeX, width, scale.get()));
      translateY.set(clampOffset(translateY.get() + changeY, height, scale.get()));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';

      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform: [{ translateX }, { translateY }, { scale }],
  };
};
