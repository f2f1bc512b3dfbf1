import { memo } from 'react';

import { WeighingRow } from '../../../../components';
import { useTranslation } from '../../../../translations';
import WeighingPhoto from '../../../shared/weighingPhoto';
import { STYLES_BY_REASON } from '../reasonChips';
import { getWeighingReasons } from '../weighingReasons';

/** @import { Receipt, Weighing } from '@kantari/core' */

/**
 * A bin of an issued receipt, with its photo and the reasons why it needs attention.
 * @param {object} props
 * @param {Receipt} props.receipt
 * @param {Weighing} props.weighing
 * @param {boolean} [props.chevron]
 * @param {(weighing: Weighing) => void} [props.onPress]
 * @returns {import('react').ReactNode}
 */
const ReceiptWeighingRow = ({ receipt, weighing, chevron, onPress }) => {
  const { t } = useTranslation();
  const chips = getWeighingReasons(receipt, weighing).map((reason) => ({
    label: t(`receipt.reasons.${reason}`),
    ...STYLES_BY_REASON[reason],
  }));

  return (
    <WeighingRow
      number={weighing.seq}
      grossKg={weighing.grossKg}
      tareKg={weighing.tareKg}
      netKg={weighing.netKg}
      thumbnail={<WeighingPhoto weighing={weighing} />}
      struck={receipt.isVoid}
      chips={chips}
      chevron={chevron}
      onPress={onPress && (() => onPress(weighing))}
    />
  );
};

export default memo(ReceiptWeighingRow);
