import { Pressable } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, FieldFrame, Icon, SelectField } from '../../../components';
import { selectProducer } from '../../../redux/selectors/producers';
import { selectProducts } from '../../../redux/selectors/products';
import { useTranslation } from '../../../translations';
import DayRangeFields from '../../shared/dayRangeFields';
import { getStatusLabel } from './controller';

/** @import { ReceiptFilter } from '../../../redux/selectors/receipts' */

const STATUSES = ['issued', 'sent', 'send_failed', 'corrected', 'void'];

const ProducerField = ({ producerId, onPress }) => {
  const { t } = useTranslation();
  const producer = useSelector((state) => selectProducer(state, producerId));
  const valueText = producer?.name ?? t('history.allProducers');

  return (
    <FieldFrame label={t('common.producer')}>
      <Pressable
        role="button"
        aria-label={t('common.producer')}
        accessibilityValue={{ text: valueText }}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-1 self-stretch py-2 pl-3.5 pr-3 active:opacity-60"
      >
        <AppText variant="input" numberOfLines={1} className="flex-1">
          {valueText}
        </AppText>
        <Icon name="magnify" />
      </Pressable>
    </FieldFrame>
  );
};

/**
 * @param {object} props
 * @param {ReceiptFilter} props.filter
 * @param {(changes: ReceiptFilter) => void} props.onChange
 * @param {() => void} props.onSearchProducer
 * @returns {import('react').ReactNode}
 */
const FilterFields = ({ filter, onChange, onSearchProducer }) => {
  const { t } = useTranslation();
  const products = useSelector(selectProducts);
  const productOptions = products.map(({ id, name }) => ({ value: id, label: name }));
  const statusOptions = STATUSES.map((value) => ({ value, label: getStatusLabel(t, value) }));

  return (
    <>
      <DayRangeFields range={filter} onChange={onChange} />
      <ProducerField producerId={filter.producerId} onPress={onSearchProducer} />
      <SelectField
        label={t('common.product')}
        value={filter.productId ?? null}
        options={[{ value: null, label: t('history.allProducts') }, ...productOptions]}
        onChange={(productId) => onChange({ productId })}
      />
      <SelectField
        label={t('history.status')}
        value={filter.status ?? null}
        options={[{ value: null, label: t('history.allStatuses') }, ...statusOptions]}
        onChange={(status) => onChange({ status })}
      />
    </>
  );
};

export default FilterFields;
