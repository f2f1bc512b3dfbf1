import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, ListRow, MenuRow, Notice, SectionHeader } from '../../../components';
import { selectBlockedItem } from '../../../redux/selectors/outbox';
import { selectProductsById } from '../../../redux/selectors/products';
import { selectCompany } from '../../../redux/selectors/session';
import { selectProducerSeasonSummary } from '../../../redux/selectors/summary';
import { restoreProducer } from '../../../redux/thunks/producers';
import { useFormat, useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { showToast } from '../../../utils/toast';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

/**
 * A saved producer's state and season totals.
 * @param {{producer: import('@kantari/core').Producer, hasReceipts: boolean}} props
 * @returns {import('react').ReactNode}
 */
const ProducerOverview = ({ producer: { id: producerId, archived }, hasReceipts }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  const { seasonStart } = useSelector(selectCompany);
  const productsById = useSelector(selectProductsById);
  const { netKg, products } = useSelector((state) =>
    selectProducerSeasonSummary(state, producerId),
  );
  const blockedItem = useSelector((state) => selectBlockedItem(state, producerId));

  const openHistory = (filter) =>
    navigation.popTo('Tabs', { screen: 'History', params: { filter: { producerId, ...filter } } });

  const handleRestore = withErrorToast(async () => {
    await dispatch(restoreProducer(producerId));
    showToast(t('producers.restored'));
  });

  return (
    <>
      {archived || blockedItem ? (
        <View className="gap-3 p-5">
          {blockedItem ? (
            <Notice
              tone="danger"
              title={t('producers.changeRefused')}
              message={getErrorMessage(t, blockedItem.lastError)}
            />
          ) : null}
          {archived && (
            <Notice
              icon="archive-outline"
              message={t('producers.archivedNotice')}
              actionLabel={t('producers.restore')}
              onAction={handleRestore}
            />
          )}
        </View>
      ) : null}
      <SectionHeader title={t('producers.season')} value={formatKg(netKg)} />
      {products.map(({ productId, netKg: productNetKg, receiptCount }) => (
        <ListRow
          key={productId}
          chevron
          title={productsById[productId]?.name}
          detail={t('common.receiptCount', { count: receiptCount })}
          value={formatKg(productNetKg)}
          onPress={() => openHistory({ productId, from: seasonStart })}
        />
      ))}
      {products.length === 0 && (
        <AppText color="textSecondary" className="px-5 py-4">
          {t('producers.emptySeason')}
        </AppText>
      )}
      {hasReceipts && (
        <MenuRow
          icon="receipt-text-outline"
          title={t('producers.allReceipts')}
          onPress={openHistory}
        />
      )}
    </>
  );
};

export default ProducerOverview;
