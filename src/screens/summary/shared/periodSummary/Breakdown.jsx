import { useNavigation } from '@react-navigation/native';

import { Button, SectionHeader } from '../../../../components';
import { useTranslation } from '../../../../translations';
import ReceiptListRow from '../../../receipts/shared/receiptListRow';
import { useToday } from '../../../shared/hooks/useToday';
import ProductTotalRow from './ProductTotalRow';

const LATEST_ROW_COUNT = 5;

const listLatestRows = (days) =>
  days
    .slice(0, LATEST_ROW_COUNT)
    .flatMap(({ rows }) => rows.slice(0, LATEST_ROW_COUNT))
    .slice(0, LATEST_ROW_COUNT);

/**
 * A period's totals by product, and its latest receipts.
 * @param {object} props
 * @param {import('../../../../redux/selectors/summary').Summary} props.summary
 * @param {{from: string, to?: string}} props.range
 * @returns {import('react').ReactNode}
 */
const Breakdown = ({ summary: { days, netKg, products }, range }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  const openHistory = (productId) =>
    navigation.navigate('History', { filter: { ...range, productId } });

  return (
    <>
      {products.length > 0 && <SectionHeader title={t('summary.byProduct')} />}
      {products.map((total) => (
        <ProductTotalRow
          key={total.productId}
          total={total}
          periodNetKg={netKg}
          onPress={() => openHistory(total.productId)}
        />
      ))}
      <SectionHeader title={t('summary.latestReceipts')} />
      {listLatestRows(days).map((row) => (
        <ReceiptListRow key={row.id} row={row} currentDay={today} />
      ))}
      <Button
        variant="link"
        label={t('summary.showInHistory')}
        onPress={() => openHistory(null)}
        className="mx-5"
      />
    </>
  );
};

export default Breakdown;
