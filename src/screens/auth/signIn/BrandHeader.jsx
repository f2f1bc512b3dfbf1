import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Logo } from '../../../components';
import { useTranslation } from '../../../translations';

const MIN_HEIGHT_FOR_LARGE_LOGO = 190;

/**
 * Takes the height that the form leaves, and collapses to one row when the keyboard needs it.
 * @param {{onLanguagePress: () => void}} props
 * @returns {import('react').ReactNode}
 */
const BrandHeader = ({ onLanguagePress }) => {
  const { t, language } = useTranslation();
  const insets = useSafeAreaInsets();
  const [freeHeight, setFreeHeight] = useState(MIN_HEIGHT_FOR_LARGE_LOGO);
  const isCollapsed = freeHeight < MIN_HEIGHT_FOR_LARGE_LOGO;
  const languageName = t(`common.languages.${language}`);

  return (
    <View className="grow bg-header px-5" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center justify-end gap-3">
        {isCollapsed && (
          <>
            <Logo size={40} />
            <AppText variant="title" className="flex-1">
              {t('common.appName')}
            </AppText>
          </>
        )}
        <Button
          variant="link"
          icon="web"
          label={languageName}
          aria-label={t('auth.language', { languageName })}
          onPress={onLanguagePress}
        />
      </View>
      <View
        className="grow"
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        {!isCollapsed && (
          <View className="absolute inset-0 items-center justify-center pb-6">
            <Logo />
            <AppText variant="headline" className="mt-2">
              {t('common.appName')}
            </AppText>
            <AppText variant="input" className="text-center">
              {t('auth.tagline')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

export default BrandHeader;
