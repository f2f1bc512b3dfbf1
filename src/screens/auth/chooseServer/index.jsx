import { nameSchema } from '@kantari/core';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, FormScreen, Notice, ScreenHeader } from '../../../components';
import { selectPendingCount } from '../../../redux/selectors/outbox';
import { selectServerUrl } from '../../../redux/selectors/session';
import { changeServer } from '../../../redux/thunks/session';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { selectIsDataOfCurrentServer } from '../shared/selectors';

const FIELD_NAMES_BY_ERROR_CODE = { invalid_server_url: 'address', https_required: 'address' };

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ChooseServerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const pendingCount = useSelector(selectPendingCount);
  const isDataOfCurrentServer = useSelector(selectIsDataOfCurrentServer);
  const form = useSchemaForm({ address: nameSchema }, { address: serverUrl });

  const saveAddress = async ({ address }) => {
    await dispatch(changeServer(address));
    showToast(t('auth.server.saved'));
    navigation.goBack();
  };
  const { submit, isSubmitting } = useFormSubmit(form, saveAddress, FIELD_NAMES_BY_ERROR_CODE);

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.server.title')} onBack={navigation.goBack} />}
      footer={
        <FormFooter needsConnection control={form.control} busy={isSubmitting} onPress={submit} />
      }
    >
      <AppText color="textSecondary">{t('auth.server.message')}</AppText>
      <FormTextField
        control={form.control}
        name="address"
        label={t('auth.server.address')}
        hint={t('auth.server.addressHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {pendingCount > 0 && isDataOfCurrentServer && (
        <Notice
          tone="warning"
          message={t('auth.server.unsentWork', { count: pendingCount, serverUrl })}
        />
      )}
    </FormScreen>
  );
};

export default ChooseServerScreen;
