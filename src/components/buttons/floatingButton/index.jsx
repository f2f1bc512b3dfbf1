import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow } from '../../../themes';
import TextScaleLimit from '../../basics/textScaleLimit';
import Button from '../button';

/**
 * The main action over a list. Give the list `contentContainerClassName="pb-24"` to clear it.
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress
 * @param {string} [props.icon]
 * @param {boolean} [props.aboveTabBar] True on a tab screen, where the tab bar covers the safe area.
 * @returns {import('react').ReactNode}
 */
const FloatingButton = ({ label, onPress, icon = 'plus', aboveTabBar = false }) => {
  const insets = useSafeAreaInsets();

  return (
    <TextScaleLimit>
      <View
        className="absolute right-5 max-w-[88%] rounded-md"
        style={[floatingShadow, { bottom: 18 + (aboveTabBar ? 0 : insets.bottom) }]}
      >
        <Button label={label} icon={icon} onPress={onPress} />
      </View>
    </TextScaleLimit>
  );
};

export default FloatingButton;
