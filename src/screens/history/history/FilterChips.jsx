import { Pressable, ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Icon } from '../../../components';
import { selectProducer } from '../../../redux/selectors/producers';
import { selectProductsById } from '../../../redux/selectors/products';
import { useFormat, useTranslation } from '../../../translations';
import { getStatusLabel, listActiveFilterNames } from './controller';

const RemovableChip = ({ label, onRemove }) => {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('history.removeFilter', { label })}
      onPress={() => onRemove()}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-text py-1 pl-3.5 pr-2.5">
        <AppText
          variant="detail"
          weight="bold"
          color="white"
          numberOfLines={1}
          className="max-w-56"
        >
          {label}
        </AppText>
        <Icon name="close" size={18} color="white" />
      </View>
    </Pressable>
  );
};

/**
 * @param {object} props
 * @param {import('../../../redux/selectors/receipts').ReceiptFilter} props.filter
 * @param {(name: string) => void} props.onRemove
 * @returns {import('react').ReactNode}
 */
const FilterChips = ({ filter, onRemove }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { from, to, producerId, productId, status } = filter;
  const producer = useSelector((state) => selectProducer(state, producerId));
  const product = useSelector((state) => selectProductsById(state)[productId]);
  const labelsByName = {
    from: from && t('history.fromDate', { date: formatDate(from) }),
    to: to && t('history.toDate', { date: formatDate(to) }),
    producerId: producer?.name ?? t('common.producer'),
    productId: product?.name ?? t('common.product'),
    status: status && getStatusLabel(t, status),
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-2 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {listActiveFilterNames(filter).map((name) => (
        <RemovableChip key={name} label={labelsByName[name]} onRemove={() => onRemove(name)} />
      ))}
    </ScrollView>
  );
};

export default FilterChips;
