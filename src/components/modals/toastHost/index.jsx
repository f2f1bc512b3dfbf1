import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { floatingShadow, tones } from '../../../themes';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';
import TextScaleLimit from '../../basics/textScaleLimit';

const renderToast = (tone, { text1, hide }) =>
  text1 ? (
    <View className="w-full px-3">
      <View className="rounded-md" style={floatingShadow}>
        <Pressable
          role="alert"
          onPress={() => hide()}
          className={`min-h-14 flex-row items-center gap-3 rounded-md px-4 py-3 ${tone.surfaceClassName}`}
        >
          <Icon name={tone.icon} color={tone.color} />
          <TextScaleLimit>
            <AppText weight="semibold" color={tone.color} className="flex-1">
              {text1}
            </AppText>
          </TextScaleLimit>
        </Pressable>
      </View>
    </View>
  ) : null;

const TOAST_CONFIG = {
  success: (toast) => renderToast(tones.success, toast),
  info: (toast) => renderToast(tones.info, toast),
  error: (toast) => renderToast(tones.danger, toast),
};

/**
 * Displays the messages of `showToast`. Render it once, after the navigator.
 * @returns {import('react').ReactNode}
 */
const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />;
};

export default ToastHost;
