import { normalizeVat } from '@kantari/core';
import { useFormState, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectProducers } from '../../../redux/selectors/producers';
import { useTranslation } from '../../../translations';
import FormTextField from '../../shared/formTextField';

/**
 * Names the producer who already has the typed VAT number, without waiting for Save. Other props
 * go to the FormTextField.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} [props.producerId] The producer being edited.
 * @param {boolean} props.isPicking True when another screen waits for the producer.
 * @param {(owner: import('@kantari/core').Producer) => Promise<void>} props.onOpenOwner
 * @returns {import('react').ReactNode}
 */
const VatField = ({ control, producerId, isPicking, onOpenOwner, ...fieldProps }) => {
  const { t } = useTranslation();
  const typedVat = normalizeVat(useWatch({ control, name: 'vat' }));
  const owner = useSelector((state) =>
    selectProducers(state).find(({ id, vat }) => vat === typedVat && id !== producerId),
  );
  // A new producer is in the list while its form closes, and must not be reported as the owner.
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const isTaken = Boolean(owner) && !isSubmitting && !isSubmitSuccessful;
  const pickLabel = t(owner?.archived ? 'producers.owner.restoreAndPick' : 'producers.owner.pick');

  return (
    <>
      <FormTextField
        control={control}
        keyboardType="number-pad"
        {...fieldProps}
        {...(isTaken && { error: t('errors.vat_taken') })}
      />
      {isTaken ? (
        <Notice
          icon="account-outline"
          title={owner.name}
          message={t(owner.archived ? 'producers.owner.archived' : 'producers.owner.active')}
          actionLabel={isPicking ? pickLabel : t('producers.owner.open')}
          onAction={() => onOpenOwner(owner)}
        />
      ) : null}
    </>
  );
};

export default VatField;
