import { normalizeVat } from '@kantari/core';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectProducers } from '../../../redux/selectors/producers';
import { useTranslation } from '../../../translations';

/**
 * Names the producer who already has the typed VAT number, before the rest is typed in vain.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} [props.producerId] The producer being edited.
 * @param {boolean} props.isPicking True when another screen waits for the producer.
 * @param {(owner: import('@kantari/core').Producer) => Promise<void>} props.onOpen
 * @returns {import('react').ReactNode}
 */
const VatOwnerNotice = ({ control, producerId, isPicking, onOpen }) => {
  const { t } = useTranslation();
  const typedVat = normalizeVat(useWatch({ control, name: 'vat' }));
  const owner = useSelector((state) =>
    selectProducers(state).find(({ id, vat }) => vat === typedVat && id !== producerId),
  );

  if (!owner) return null;

  const pickLabel = t(owner.archived ? 'producers.owner.restoreAndPick' : 'producers.owner.pick');
  return (
    <Notice
      tone="warning"
      icon="account-outline"
      title={owner.name}
      message={t(owner.archived ? 'producers.owner.archived' : 'producers.owner.active')}
      actionLabel={isPicking ? pickLabel : t('producers.owner.open')}
      onAction={() => onOpen(owner)}
    />
  );
};

export default VatOwnerNotice;
