import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { ListRow } from '../../../components';
import { selectCompany } from '../../../redux/selectors/session';
import { useFormat, useTranslation } from '../../../translations';
import { formatCrateWeights } from '../shared/crateWeights';

/**
 * @param {{product: import('@kantari/core').Product}} props
 * @returns {import('react').ReactNode}
 */
const ProductRow = ({ product: { id, name, sizes, tolerancePct } }) => {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const navigation = useNavigation();
  const { defaultTolerancePct } = useSelector(selectCompany);
  const details = [
    t('admin.products.sizeCount', { count: sizes.length }),
    t('admin.products.tolerance', { percent: formatPercent(tolerancePct ?? defaultTolerancePct) }),
  ];

  return (
    <ListRow
      chevron
      title={name}
      detail={details.join(' · ')}
      value={`${formatCrateWeights(sizes, formatNumber)} ${t('common.kg')}`}
      subValue={t('admin.products.crate')}
      onPress={() => navigation.navigate('ProductForm', { productId: id })}
    />
  );
};

export default memo(ProductRow);
