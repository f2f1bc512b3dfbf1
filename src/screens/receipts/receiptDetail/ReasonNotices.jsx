import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectBlockedItem } from '../../../redux/selectors/outbox';
import { selectReceiptRow } from '../../../redux/selectors/receipts';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { useFormat, useTranslation } from '../../../translations';
import BlockedRecord from '../../sync/blockedRecord';
import { getReasonChip, listVisibleReasons } from '../shared/reasonChips';
import { explainReason } from './reasonExplanations';

/**
 * Explains each reason why the receipt needs attention.
 * @param {object} props
 * @param {import('@kantari/core').Receipt} props.receipt
 * @param {string | null} props.email The producer's current address.
 * @param {import('./controller').Action} [props.editEmailAction]
 * @returns {import('react').ReactNode}
 */
const ReasonNotices = ({ receipt, email, editEmailAction }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useSelector(selectIsOnline);
  const row = useSelector((state) => selectReceiptRow(state, receipt.id));
  const blockedItem = useSelector((state) => selectBlockedItem(state, receipt.id));
  const reasons = listVisibleReasons(row);

  const renderNotice = (reason) => {
    const { label, tone, icon } = getReasonChip(reason, { t, format, row, isOnline });
    if (reason === 'upload_blocked') {
      return <BlockedRecord key={reason} item={blockedItem} title={label} />;
    }
    const needsAddress = reason === 'send_failed' || (reason === 'no_email' && !email);
    return (
      <Notice
        key={reason}
        tone={tone}
        icon={icon}
        title={label}
        message={explainReason(reason, { t, format, receipt, email })}
        actionLabel={needsAddress ? editEmailAction?.label : undefined}
        onAction={editEmailAction?.onPress}
      />
    );
  };

  if (reasons.length === 0) return null;
  return <View className="gap-2 px-5 pb-4">{reasons.map(renderNotice)}</View>;
};

export default ReasonNotices;
