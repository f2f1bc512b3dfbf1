import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * @param {{producer: import('@kantari/core').Producer}} props
 * @returns {import('react').ReactNode}
 */
const ProducerRow = ({ producer: { id, name, vat, plate, archived } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      chevron
      avatarName={name}
      title={name}
      detail={[t('producers.vat', { vat }), plate].filter(Boolean).join(' · ')}
      chips={archived ? [{ label: t('producers.archivedChip'), icon: 'archive-outline' }] : []}
      onPress={() => navigation.navigate('ProducerForm', { producerId: id })}
    />
  );
};

export default memo(ProducerRow);
