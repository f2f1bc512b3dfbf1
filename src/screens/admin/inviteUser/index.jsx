import { ROLES } from '@kantari/core';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText, FormScreen, Notice, OptionCard, ScreenHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import { EMAIL_INPUT_PROPS, getFieldProps } from '../../shared/inputProps';
import { ROLE_ICONS } from '../shared/roleIcons';
import { useInvitationForm } from './controller';

/**
 * With the param `user`, it invites that user again.
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const InviteUserScreen = ({ navigation, route }) => {
  const user = route.params?.user;
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useInvitationForm(user);
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(user ? 'admin.users.inviteAgain' : 'admin.invitation.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <FormFooter
          needsConnection
          control={form.control}
          icon="email-outline"
          label={t('admin.invitation.submit')}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      {user ? <Notice tone="warning" message={t('admin.invitation.resetWarning')} /> : null}
      <FormTextField
        {...getFieldProps(form, 'displayName', user ? undefined : 'email')}
        label={t('admin.invitation.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        {...getFieldProps(form, 'email')}
        {...EMAIL_INPUT_PROPS}
        label={t('auth.email')}
        hint={t('admin.invitation.emailHint')}
        autoComplete="off"
        disabled={Boolean(user)}
      />
      <View role="radiogroup" aria-label={t('admin.invitation.role')} className="gap-2">
        <AppText variant="label">{t('admin.invitation.role')}</AppText>
        {ROLES.map((role) => (
          <OptionCard
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`common.roles.${role}`)}
            detail={t(`admin.invitation.roles.${role}`)}
            selected={role === roleField.value}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </View>
      <DiscardGuard control={form.control} />
    </FormScreen>
  );
};

export default InviteUserScreen;
