import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useTranslation } from '../../../translations';
import ProducerRow from '../../shared/producerRow';

/**
 * @param {{producer: import('@kantari/core').Producer}} props
 * @returns {import('react').ReactNode}
 */
const ProducerListItem = ({ producer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ProducerRow
      chevron
      producer={producer}
      chips={
        producer.archived ? [{ label: t('producers.archivedChip'), icon: 'archive-outline' }] : []
      }
      onPress={() => navigation.navigate('ProducerForm', { producerId: producer.id })}
    />
  );
};

export default memo(ProducerListItem);
