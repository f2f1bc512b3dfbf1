import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Logo } from '../../../components';
import { useTranslation } from '../../../translations';

const MIN_STACKED_HEIGHT = 190;
const MIN_ROW_HEIGHT = 56;

const StackedBrand = () => {
  const { t } = useTranslation();

  return (
    <View className="absolute inset-0 items-center justify-center pb-6">
      <Logo />
      <AppText variant="headline" allowFontScaling={false} className="mt-2">
        {t('common.appName')}
      </AppText>
      <AppText variant="input" numberOfLines={1} adjustsFontSizeToFit>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
};

const RowBrand = () => {
  const { t } = useTranslation();

  return (
    <View className="pointer-events-none absolute -top-6 bottom-3 left-0 right-0 flex-row items-center gap-4">
      <Logo size={64} />
      <View className="flex-1">
        <AppText variant="largeTitle" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
        <AppText numberOfLines={1} adjustsFontSizeToFit>
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
};

/**
 * Fills the height that the form and the keyboard leave, with the largest logo that fits.
 * @param {{onLanguagePress: () => void}} props
 * @returns {import('react').ReactNode}
 */
const BrandHeader = ({ onLanguagePress }) => {
  const { t, language } = useTranslation();
  const [freeHeight, setFreeHeight] = useState(MIN_STACKED_HEIGHT);
  const isCollapsed = freeHeight < MIN_ROW_HEIGHT;
  const languageName = t(`common.languages.${language}`);

  return (
    <View className="grow bg-header px-5">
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
        {!isCollapsed && (freeHeight < MIN_STACKED_HEIGHT ? <RowBrand /> : <StackedBrand />)}
      </View>
    </View>
  );
};

export default BrandHeader;
