import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button, FormScreen, ScreenHeader } from '../../../components';
import { selectProducer } from '../../../redux/selectors/producers';
import { selectHasReceipts } from '../../../redux/selectors/receipts';
import { removeProducer } from '../../../redux/thunks/producers';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import ActionConfirmSheet from '../../shared/actionConfirmSheet';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import { useProducerForm } from './controller';
import ProducerFields from './ProducerFields';
import ProducerOverview from './ProducerOverview';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ProducerFormScreen = ({ navigation, route }) => {
  const { producerId, returnTo } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const producer = useSelector((state) => selectProducer(state, producerId));
  const hasReceipts = useSelector((state) => selectHasReceipts(state, producer?.id));
  const { form, submit, isSubmitting, openVatOwner } = useProducerForm(producer, returnTo);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const scrollRef = useRef(null);
  const removalKind = hasReceipts ? 'archive' : 'delete';

  const handleSave = async () => {
    await submit();
    // An invalid text field scrolls into view by taking the focus, which a select cannot do.
    if (form.getFieldState('vatStatus').invalid) scrollRef.current?.scrollTo({ y: 0 });
  };

  const handleRemove = async () => {
    await dispatch(removeProducer(producer.id));
    showToast(t(`producers.${removalKind}.done`));
    navigation.goBack();
  };

  return (
    <FormScreen
      padded={false}
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={producer?.name ?? t('producers.newTitle')}
          onBack={navigation.goBack}
        />
      }
      footer={<FormFooter control={form.control} busy={isSubmitting} onPress={handleSave} />}
    >
      {producer ? <ProducerOverview producer={producer} hasReceipts={hasReceipts} /> : null}
      <ProducerFields
        form={form}
        producerId={producer?.id}
        isPicking={Boolean(returnTo)}
        onOpenOwner={openVatOwner}
      />
      {producer && !producer.archived ? (
        <Button
          variant="danger"
          icon={hasReceipts ? 'archive-outline' : 'trash-can-outline'}
          label={t(`producers.${removalKind}.action`)}
          onPress={() => setIsRemovalVisible(true)}
          className="mx-5 mb-5"
        />
      ) : null}
      <ActionConfirmSheet
        danger
        visible={isRemovalVisible}
        title={t(`producers.${removalKind}.title`)}
        message={t(`producers.${removalKind}.message`)}
        confirmLabel={t(`producers.${removalKind}.confirm`)}
        onConfirm={handleRemove}
        onClose={() => setIsRemovalVisible(false)}
      />
      {!isRemovalVisible && <DiscardGuard control={form.control} />}
    </FormScreen>
  );
};

export default ProducerFormScreen;
