import { getReceiptNumber, reasonSchema } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { FormScreen, KeyValueCard, Notice, ScreenHeader } from '../../../components';
import { voidReceipt } from '../../../redux/thunks/receipts';
import { useFormat, useTranslation } from '../../../translations';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import ReasonField from '../shared/reasonField';

const FIELD_SCHEMAS = { reason: reasonSchema };

/**
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const VoidForm = ({ receipt }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useSchemaForm(FIELD_SCHEMAS, { reason: '' });
  const { submit } = useFormSubmit(form, ({ reason }) => dispatch(voidReceipt(receipt.id, reason)));
  const { control } = form;
  const title = t('receipt.actions.void');
  const weight = formatKg(receipt.netTotalKg);

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={title}
          subtitle={getReceiptNumber(receipt)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <FormFooter
          control={control}
          variant="danger"
          icon="cancel"
          label={title}
          onPress={submit}
        />
      }
    >
      <KeyValueCard
        rows={[
          { label: t('common.producer'), value: receipt.snapshot.producer.name },
          { label: t('common.product'), value: `${receipt.snapshot.product.name} · ${weight}` },
        ]}
      />
      <Notice
        tone="warning"
        title={t('receipt.void.warningTitle')}
        message={t('receipt.void.consequence', { weight })}
      />
      <ReasonField control={control} />
      <DiscardGuard control={control} />
    </FormScreen>
  );
};

export default VoidForm;
