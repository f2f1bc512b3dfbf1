import { getReceiptNumber, hasPhoto } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, FieldRow, FormScreen, ScreenHeader } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import WeighingPhoto from '../../shared/weighingPhoto';
import { openPhotoViewer } from '../shared/openPhotoViewer';
import ReasonField from '../shared/reasonField';
import { useCorrectionForm } from './controller';

const NewTotal = ({ oldTotalKg, newTotalKg }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();

  return (
    <View
      accessible
      aria-live="polite"
      className="flex-1 justify-center rounded-md bg-card px-4 py-2"
    >
      <AppText variant="detail" color="textSecondary">
        {t('receipt.correction.newTotal')}
      </AppText>
      <AppText variant="title" tabular>
        {newTotalKg === null ? '–' : formatKg(newTotalKg)}
      </AppText>
      <AppText variant="detail" color="textSecondary" tabular>
        {t('receipt.correction.oldTotal', { weight: formatKg(oldTotalKg) })}
      </AppText>
    </View>
  );
};

/**
 * @param {{receipt: import('@kantari/core').Receipt, weighing: import('@kantari/core').Weighing}} props
 * @returns {import('react').ReactNode}
 */
const CorrectionForm = ({ receipt, weighing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKg } = useFormat();
  const { form, newNetKg, newTotalKg, changeWeightInput, submit } = useCorrectionForm(
    receipt,
    weighing,
  );
  const { control } = form;

  const getWeightFieldProps = (name) => ({
    control,
    name,
    suffix: t('common.kg'),
    keyboardType: 'decimal-pad',
    selectTextOnFocus: true,
    onChangeText: (text) => changeWeightInput(name, text),
  });

  const header = (
    <ScreenHeader
      title={t('receipt.correction.binTitle', { number: weighing.seq })}
      subtitle={`${getReceiptNumber(receipt)} · ${receipt.snapshot.producer.name}`}
      onBack={navigation.goBack}
    />
  );

  // A new tare changes the net while the keyboard keeps its field out of view.
  const netChangeText =
    newNetKg && newNetKg !== weighing.netKg
      ? t('receipt.correction.netChange', {
          oldWeight: formatKg(weighing.netKg),
          newWeight: formatKg(newNetKg),
        })
      : undefined;
  const footer = <FormFooter control={control} note={netChangeText} onPress={submit} />;

  return (
    <FormScreen header={header} footer={footer}>
      <View className="flex-row gap-3">
        <WeighingPhoto
          weighing={weighing}
          width={124}
          height={96}
          onPress={
            hasPhoto(weighing) ? () => openPhotoViewer(navigation, [weighing], weighing) : undefined
          }
        />
        <NewTotal oldTotalKg={receipt.netTotalKg} newTotalKg={newTotalKg} />
      </View>
      <FieldRow>
        <FormTextField {...getWeightFieldProps('netKg')} label={t('common.net')} />
        <FormTextField {...getWeightFieldProps('grossKg')} label={t('common.gross')} />
      </FieldRow>
      <ReasonField control={control} />
      <View>
        <AppText role="heading" variant="label">
          {t('common.tare')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('receipt.correction.tareHint')}
        </AppText>
      </View>
      <FieldRow>
        <FormTextField
          {...getWeightFieldProps('crates')}
          label={t('weighing.crates')}
          suffix={undefined}
          keyboardType="number-pad"
        />
        <FormTextField
          {...getWeightFieldProps('crateWeightKg')}
          label={t('weighing.crateWeight')}
        />
      </FieldRow>

      <FormTextField
        {...getWeightFieldProps('containerTareKg')}
        label={t('weighing.containerTare')}
      />

      <AppText variant="detail" color="textSecondary">
        {t('receipt.correction.consequence', { revision: receipt.revision + 1 })}
      </AppText>
      <DiscardGuard control={control} />
    </FormScreen>
  );
};

export default CorrectionForm;
