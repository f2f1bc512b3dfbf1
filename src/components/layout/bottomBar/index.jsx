import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../basics/appText';
import TextScaleLimit from '../../basics/textScaleLimit';

/**
 * Holds a screen's main action above the bottom safe area.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {boolean} [props.row] Lays the buttons side by side.
 * @param {string} [props.note] A sentence above the buttons.
 * @param {boolean} [props.divider]
 * @returns {import('react').ReactNode}
 */
const BottomBar = ({ children, row = false, note, divider = true }) => {
  const insets = useSafeAreaInsets();

  return (
    <TextScaleLimit>
      <View
        className={`gap-2 bg-white px-5 pt-3 ${divider ? 'border-t border-divider' : ''}`}
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {note ? (
          <AppText variant="detail" color="textSecondary" className="text-center">
            {note}
          </AppText>
        ) : null}
        <View className={row ? 'flex-row gap-3' : 'gap-2'}>{children}</View>
      </View>
    </TextScaleLimit>
  );
};

export default BottomBar;
