import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import TextScaleLimit from '../../basics/textScaleLimit';
import IconButton from '../../buttons/iconButton';

/**
 * The sky-blue header, which extends under the status bar.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onBack]
 * @param {import('react').ReactNode} [props.right]
 * @param {import('react').ReactNode} [props.children] Shown under the title, such as a search field.
 * @returns {import('react').ReactNode}
 */
const ScreenHeader = ({ title, subtitle, onBack, right, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <TextScaleLimit>
      <View className="bg-header" style={{ paddingTop: insets.top }}>
        <View
          className={`min-h-16 flex-row items-center gap-1 py-2 ${onBack ? 'pl-2' : 'pl-5'} ${onBack && right ? 'pr-2' : 'pr-5'}`}
        >
          {onBack ? (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          ) : null}
          <View className="flex-1">
            <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="detail" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {right}
        </View>
        {children ? <View className="gap-3 px-5 pb-4">{children}</View> : null}
      </View>
    </TextScaleLimit>
  );
};

export default ScreenHeader;
