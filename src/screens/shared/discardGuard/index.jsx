import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmSheet } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * Asks before the user leaves a form with unsaved changes. A submit handler may leave freely.
 * @param {{control: import('react-hook-form').Control}} props
 * @returns {import('react').ReactNode}
 */
const DiscardGuard = ({ control }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      danger
      visible={blockedAction !== null}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
