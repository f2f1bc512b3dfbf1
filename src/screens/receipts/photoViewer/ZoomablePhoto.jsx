import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from './useZoomGesture';

/**
 * @param {object} props
 * @param {string} props.uri
 * @param {string} props.label
 * @param {(step: 1 | -1) => void} props.onSwipe
 * @param {() => void} props.onError
 * @returns {import('react').ReactNode}
 */
const ZoomablePhoto = ({ uri, label, onSwipe, onError }) => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, transform } = useZoomGesture(viewport, onSwipe);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        className="flex-1 overflow-hidden bg-text"
      >
        <Animated.Image
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={[StyleSheet.absoluteFill, { transform }]}
        />
      </View>
    </GestureDetector>
  );
};

export default ZoomablePhoto;
