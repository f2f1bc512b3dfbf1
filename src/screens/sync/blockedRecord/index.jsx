import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, FieldMessage, Notice } from '../../../components';
import { selectReceiptRow } from '../../../redux/selectors/receipts';
import { selectHasPermission } from '../../../redux/selectors/session';
import { reopenReceipt } from '../../../redux/thunks/issuing';
import { sendWithoutPhoto } from '../../../redux/thunks/receipts';
import { retryRecord } from '../../../redux/thunks/sync';
import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { openDraft } from '../../shared/openDraft';

/**
 * The cause of a blocked outbox item, and its remedies.
 * @param {object} props
 * @param {import('../../../sync/outbox').OutboxItem} props.item
 * @param {string} [props.title]
 * @param {() => void} [props.onNavigate] Called before another screen opens.
 * @returns {import('react').ReactNode}
 */
const BlockedRecord = ({ item: { kind, lastError, payload, recordId }, title, onNavigate }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canSend = useSelector((state) => selectHasPermission(state, 'weigh'));
  const isVoid = useSelector((state) => selectReceiptRow(state, recordId)?.isVoid);
  const [actionError, setActionError] = useState(null);

  const editReceipt = async () => {
    const draft = await dispatch(reopenReceipt(recordId));
    onNavigate?.();
    openDraft(navigation, draft);
  };

  const editProducer = async () => {
    onNavigate?.();
    navigation.navigate('ProducerForm', { producerId: recordId });
  };

  // A toast would appear behind the sync sheet.
  const renderAction = (label, runAction) => (
    <Button
      variant="secondary"
      size="small"
      label={label}
      onPress={() => runAction().then(() => setActionError(null), setActionError)}
      className="grow"
    />
  );

  return (
    <View className="gap-2">
      <Notice tone="danger" title={title} message={getErrorMessage(t, lastError)} />
      {canSend && (
        <View className="flex-row flex-wrap gap-2">
          {renderAction(t('common.retry'), () => dispatch(retryRecord(recordId)))}
          {kind === 'receipt' && !isVoid && renderAction(t('common.edit'), editReceipt)}
          {kind === 'producer' &&
            payload.operation !== 'delete' &&
            renderAction(t('common.edit'), editProducer)}
          {kind === 'photo' &&
            renderAction(t('sync.sendWithoutPhoto'), () => dispatch(sendWithoutPhoto(recordId)))}
        </View>
      )}
      {actionError ? <FieldMessage error={getErrorMessage(t, actionError)} /> : null}
    </View>
  );
};

export default BlockedRecord;
