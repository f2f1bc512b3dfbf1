import { LANGUAGES } from '@kantari/core';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, FormScreen, OptionCard, ScreenHeader } from '../../../components';
import { changeLanguage } from '../../../redux/thunks/session';
import { useTranslation } from '../../../translations';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const LanguageScreen = ({ navigation }) => {
  const { t, language: currentLanguage } = useTranslation();
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();

  return (
    <FormScreen header={<ScreenHeader title={t('menu.language')} onBack={navigation.goBack} />}>
      <View role="radiogroup" aria-label={t('menu.language')} className="gap-3">
        {LANGUAGES.map((language) => (
          <OptionCard
            key={language}
            icon={language === currentLanguage ? 'radiobox-marked' : 'radiobox-blank'}
            title={t(`common.languages.${language}`)}
            selected={language === currentLanguage}
            onPress={withErrorToast(() => dispatch(changeLanguage(language)))}
          />
        ))}
      </View>
      <AppText variant="detail" color="textSecondary">
        {t('menu.languageHint')}
      </AppText>
    </FormScreen>
  );
};

export default LanguageScreen;
