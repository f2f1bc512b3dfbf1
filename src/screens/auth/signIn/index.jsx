import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText, Button, Notice, Screen } from '../../../components';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectServerUrl, selectSignOutCode } from '../../../redux/selectors/session';
import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import FormError from '../../shared/formError';
import FormTextField from '../../shared/formTextField';
import { EMAIL_INPUT_PROPS, getFieldProps } from '../../shared/inputProps';
import { selectIsDataOfCurrentServer } from '../shared/selectors';
import BrandHeader from './BrandHeader';
import { useSignInForm } from './controller';
import ServerLink from './ServerLink';

/**
 * @param {{navigation: import('@react-navigation/native').NavigationProp}} props
 * @returns {import('react').ReactNode}
 */
const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const serverUrl = useSelector(selectServerUrl);
  const signOutCode = useSelector(selectSignOutCode);
  const pendingCount = useSelector(selectPendingCount);
  const isDataOfCurrentServer = useSelector(selectIsDataOfCurrentServer);
  const { form, submit, isSubmitting } = useSignInForm();
  const { isSubmitted } = form.formState;
  const scrollRef = useRef(null);
  const openServerChooser = () => navigation.navigate('ChooseServer');

  return (
    <Screen bottomInset>
      <View className="bg-header" style={{ height: insets.top }} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        // Keeps both fields and the button in view when the keyboard shrinks the screen.
        onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <BrandHeader onLanguagePress={() => navigation.navigate('Language')} />
        <View className="gap-4 px-5 pb-2 pt-7">
          <View className="gap-0.5">
            <AppText variant="title" role="heading">
              {t('auth.signIn')}
            </AppText>
            {!signOutCode && <AppText color="textSecondary">{t('auth.signInHint')}</AppText>}
          </View>
          {signOutCode && !isSubmitted ? (
            <Notice tone="warning" message={getErrorMessage(t, { code: signOutCode })} />
          ) : null}
          {pendingCount > 0 && (
            <Notice
              icon="cloud-upload-outline"
              message={t(
                isDataOfCurrentServer ? 'auth.unsentWork' : 'auth.unsentWorkOfOtherServer',
                { count: pendingCount },
              )}
            />
          )}
          {!serverUrl && (
            <Notice
              icon="server-outline"
              message={t('auth.serverMissing')}
              actionLabel={t('auth.setServer')}
              onAction={openServerChooser}
            />
          )}
          <FormTextField
            {...getFieldProps(form, 'email', 'password')}
            {...EMAIL_INPUT_PROPS}
            label={t('auth.email')}
            autoComplete="username"
          />
          <FormTextField
            password
            control={form.control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <FormError control={form.control} />
          <View className="gap-2">
            <Button label={t('auth.signIn')} busy={isSubmitting} onPress={submit} />
            {serverUrl ? <ServerLink serverUrl={serverUrl} onPress={openServerChooser} /> : null}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

export default SignInScreen;
