import { ListRow } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * Other props go to the ListRow.
 * @param {{producer: import('@kantari/core').Producer}} props
 * @returns {import('react').ReactNode}
 */
const ProducerRow = ({ producer: { name, vat, plate }, ...rowProps }) => {
  const { t } = useTranslation();
  const detail = [t('producers.vat', { vat }), plate].filter(Boolean).join(' · ');

  return <ListRow avatarName={name} title={name} detail={detail} {...rowProps} />;
};

export default ProducerRow;
