import { ScrollView, View } from 'react-native';

import Screen from '../screen';

/**
 * A screen whose fields scroll between a fixed header and an action that stays above the keyboard.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactNode} [props.footer] A BottomBar.
 * @param {import('react').ReactNode} props.children
 * @param {boolean} [props.padded] False for content that reaches the screen's edges.
 * @param {import('react').Ref<ScrollView>} [props.scrollRef]
 * @returns {import('react').ReactNode}
 */
const FormScreen = ({ header, footer, children, padded = true, scrollRef }) => (
  <Screen bottomInset={!footer}>
    {header}
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View className={padded ? 'grow gap-4 p-5' : 'grow'}>{children}</View>
    </ScrollView>
    {footer}
  </Screen>
);

export default FormScreen;
