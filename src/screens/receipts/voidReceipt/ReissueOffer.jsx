import { getReceiptNumber } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { BottomBar, Button, EmptyState, FormScreen, ScreenHeader } from '../../../components';
import { reissueAsCopy } from '../../../redux/thunks/drafts';
import { useTranslation } from '../../../translations';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { openDraft } from '../../shared/openDraft';

/**
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const ReissueOffer = ({ receipt }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();

  const openCopy = withErrorToast(async () =>
    openDraft(navigation, await dispatch(reissueAsCopy(receipt))),
  );

  const footer = (
    <BottomBar>
      <Button icon="content-copy" label={t('receipt.actions.reissue')} onPress={openCopy} />
      <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
    </BottomBar>
  );

  return (
    <FormScreen
      padded={false}
      header={<ScreenHeader title={getReceiptNumber(receipt)} onBack={navigation.goBack} />}
      footer={footer}
    >
      <EmptyState
        illustration="document"
        title={t('receipt.void.doneTitle')}
        message={t('receipt.void.doneMessage')}
      />
    </FormScreen>
  );
};

export default ReissueOffer;
