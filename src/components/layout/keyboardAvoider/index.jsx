import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and keeps its children above the keyboard. Edge-to-edge Android does not
 * resize the window, so it needs the same padding as iOS.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const KeyboardAvoider = ({ children, className = '' }) => {
  const insets = useSafeAreaInsets();

  return (
    <View className={`flex-1 ${className}`}>
      {/* The keyboard covers the bottom safe area, for which the children are already padded. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

export default KeyboardAvoider;
