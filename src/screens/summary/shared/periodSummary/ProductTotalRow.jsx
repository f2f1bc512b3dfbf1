import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Icon, ProgressBar, SplitLine } from '../../../../components';
import { selectProductsById } from '../../../../redux/selectors/products';
import { useFormat, useTranslation } from '../../../../translations';

/**
 * A product's weight, and its share of the period.
 * @param {object} props
 * @param {{productId: string, netKg: number, receiptCount: number}} props.total
 * @param {number} props.periodNetKg
 * @param {() => void} props.onPress
 * @returns {import('react').ReactNode}
 */
const ProductTotalRow = ({ total: { productId, netKg, receiptCount }, periodNetKg, onPress }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  // An interrupted pull can deliver a receipt before its product.
  const name =
    useSelector((state) => selectProductsById(state)[productId]?.name) ?? t('common.product');

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 border-b border-divider py-3 pl-5 pr-3 active:bg-muted"
    >
      <View className="flex-1 gap-2">
        <SplitLine centered end={<AppText variant="value">{formatKg(netKg)}</AppText>}>
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <AppText variant="rowTitle" numberOfLines={2} className="max-w-full">
              {name}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t('common.receiptCount', { count: receiptCount })}
            </AppText>
          </View>
        </SplitLine>
        <View aria-hidden>
          <ProgressBar label={name} value={netKg} max={periodNetKg} />
        </View>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Pressable>
  );
};

export default ProductTotalRow;
