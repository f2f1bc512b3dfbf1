import { useEffect, useRef } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import TextScaleLimit from '../../basics/textScaleLimit';
import IconButton from '../../buttons/iconButton';
import KeyboardAvoider from '../../layout/keyboardAvoider';

/**
 * A sheet over the screen. The scrim, the close button and Android's back button call `onClose`.
 * iOS cannot present another sheet, the camera or the share sheet until `onClosed` is called.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {() => void} props.onClose
 * @param {() => void} [props.onClosed] Called when the sheet has left the screen.
 * @param {import('react').ReactNode} [props.footer] Buttons, which stay in view while the content scrolls.
 * @param {boolean} [props.padded] False for rows that reach the sheet's edges.
 * @param {import('react').ReactNode} [props.children]
 * @returns {import('react').ReactNode}
 */
const BottomSheet = ({ visible, title, onClose, onClosed, footer, padded = true, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wasVisibleRef = useRef(visible);

  // Android's Modal has no onDismiss.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !visible) onClosed?.();
    wasVisibleRef.current = visible;
  }, [visible, onClosed]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
      onDismiss={onClosed}
    >
      <KeyboardAvoider className="bg-scrim">
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          className="grow"
          style={{ minHeight: insets.top + 24 }}
        />
        <View
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-xl bg-white"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-2 py-2.5 pl-5 pr-2">
            <TextScaleLimit>
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
            </TextScaleLimit>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
          >
            <View className={padded ? 'gap-4 px-5 pb-2' : ''}>
              {/* A sheet that a header opens would inherit the header's limit. */}
              <TextScaleLimit maxScale={Infinity}>{children}</TextScaleLimit>
            </View>
          </ScrollView>
          {footer ? (
            <View className="gap-2 px-5 pt-3">
              <TextScaleLimit>{footer}</TextScaleLimit>
            </View>
          ) : null}
        </View>
      </KeyboardAvoider>
    </Modal>
  );
};

export default BottomSheet;
