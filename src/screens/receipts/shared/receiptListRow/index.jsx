import { getReceiptNumber } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { ListRow } from '../../../../components';
import { selectIsOnline } from '../../../../redux/selectors/sync';
import { useFormat, useTranslation } from '../../../../translations';
import { truncateName } from '../../../shared/truncateName';
import { getReasonChip, listVisibleReasons } from '../reasonChips';

// Beside a longer product name, the number would wrap at one of its hyphens.
const MAX_INLINE_NAME_LENGTH = 12;

const describeReceipt = (row) =>
  [truncateName(row.productName), getReceiptNumber(row)].join(
    row.productName.length > MAX_INLINE_NAME_LENGTH ? '\n' : ' · ',
  );

const formatIssueTime = (format, { issuedAt, issuedOn, year }, currentDay) => {
  if (issuedOn === currentDay) return format.formatTime(issuedAt);
  return currentDay.startsWith(year)
    ? format.formatDayMonth(issuedOn)
    : format.formatDate(issuedOn);
};

/**
 * A receipt in a list, with a chip for each reason why it needs attention. It opens the receipt.
 * @param {object} props
 * @param {import('../../../../redux/receiptRows').ReceiptRow} props.row
 * @param {string} props.currentDay A receipt of this day shows its time, and any other its date.
 * @returns {import('react').ReactNode}
 */
const ReceiptListRow = ({ row, currentDay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const reasons = listVisibleReasons(row);

  return (
    <ListRow
      avatarName={row.producerName}
      title={row.producerName}
      detail={describeReceipt(row)}
      value={format.formatKg(row.netTotalKg)}
      subValue={formatIssueTime(format, row, currentDay)}
      chips={reasons.map((reason) => getReasonChip(reason, { t, format, row, isOnline }))}
      onPress={() => navigation.navigate('ReceiptDetail', { receiptId: row.id })}
    />
  );
};

export default memo(ReceiptListRow);
