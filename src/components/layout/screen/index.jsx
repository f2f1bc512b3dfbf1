import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KeyboardAvoider from '../keyboardAvoider';

/**
 * The root of every screen. It shrinks above the keyboard; its header covers the top safe area.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {boolean} [props.bottomInset] True when no BottomBar or tab bar covers the bottom safe area.
 * @returns {import('react').ReactNode}
 */
const Screen = ({ children, bottomInset = false }) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoider className="bg-white">
      <StatusBar barStyle="dark-content" />
      <View
        className="flex-1"
        style={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset ? insets.bottom : 0,
        }}
      >
        {children}
      </View>
    </KeyboardAvoider>
  );
};

export default Screen;
