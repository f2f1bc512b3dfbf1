import { SETUP_STEPS } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton, Notice, RowText } from '../../../components';
import { selectCompany, selectHasPermission } from '../../../redux/selectors/session';
import { completeSetupSteps } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import ActionConfirmSheet from '../../shared/actionConfirmSheet';
import StepRow from './StepRow';

const ROUTE_NAMES_BY_STEP = {
  company_details: 'CompanyForm',
  crate_weights: 'CrateWeights',
  import_producers: 'ProducerImport',
  invite_operator: 'InviteUser',
};

/**
 * The first steps of a new company. Renders nothing unless an admin has steps left.
 * @returns {import('react').ReactNode}
 */
const SetupChecklist = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isAdmin = useSelector((state) => selectHasPermission(state, 'administer'));
  const { completedSetupSteps } = useSelector(selectCompany);
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const remainingSteps = SETUP_STEPS.filter((step) => !completedSetupSteps.includes(step));

  if (!isAdmin || remainingSteps.length === 0) return null;

  const completedCount = SETUP_STEPS.length - remainingSteps.length;
  const progressText = t('admin.setup.progress', { completedCount, total: SETUP_STEPS.length });

  return (
    <View className="mx-5 my-4 overflow-hidden rounded-md bg-card pb-1">
      <View className="flex-row items-center pl-4 pr-1 pt-2">
        <RowText title={t('admin.setup.title')} detail={progressText} titleVariant="value" />
        <IconButton
          icon="close"
          label={t('admin.setup.dismiss')}
          onPress={() => setIsConfirmVisible(true)}
        />
      </View>
      <View className="mx-4 mb-1 mt-2 flex-row gap-1">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            className={`h-1.5 flex-1 rounded-full ${index < completedCount ? 'bg-successFill' : 'bg-white'}`}
          />
        ))}
      </View>
      {SETUP_STEPS.map((step) => (
        <StepRow
          key={step}
          title={t(`admin.setup.steps.${step}`)}
          isComplete={completedSetupSteps.includes(step)}
          onPress={() => navigation.navigate(ROUTE_NAMES_BY_STEP[step])}
        />
      ))}
      <ActionConfirmSheet
        visible={isConfirmVisible}
        title={t('admin.setup.dismissTitle')}
        message={t('admin.setup.dismissMessage')}
        confirmLabel={t('admin.setup.dismissConfirm')}
        onConfirm={() => dispatch(completeSetupSteps(remainingSteps))}
        onClose={() => setIsConfirmVisible(false)}
      >
        {remainingSteps.includes('crate_weights') && (
          <Notice tone="warning" message={t('admin.setup.dismissWarning')} />
        )}
      </ActionConfirmSheet>
    </View>
  );
};

export default SetupChecklist;
