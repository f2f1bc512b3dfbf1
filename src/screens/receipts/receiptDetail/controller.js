import { getReviewableReasons } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectProducer } from '../../../redux/selectors/producers';
import { selectHasPermission } from '../../../redux/selectors/session';
import { reissueAsCopy, startDraftForAnotherProduct } from '../../../redux/thunks/drafts';
import { markReviewed, resendReceipt } from '../../../redux/thunks/receipts';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { openDraft } from '../../shared/openDraft';
import { usePdfSharing } from '../shared/usePdfSharing';

/** @typedef {{label: string, icon: string, onPress: () => unknown}} Action */

/**
 * An action that the role or the receipt's state rules out is absent.
 * @typedef {{share: Action} & Partial<Record<'resend' | 'editEmail' | 'anotherProduct' | 'correct' | 'void' | 'reissue' | 'review', Action>>} Actions
 */

const ICONS_BY_ACTION = {
  share: 'share-variant-outline',
  resend: 'email-sync-outline',
  editEmail: 'email-edit-outline',
  anotherProduct: 'plus',
  correct: 'pencil-outline',
  void: 'cancel',
  reissue: 'content-copy',
  review: 'check',
};

const listActionNames = (receipt, canWeigh) => {
  if (!canWeigh) return ['share'];
  return [
    'share',
    'resend',
    'editEmail',
    'anotherProduct',
    ...(receipt.isVoid ? ['reissue'] : ['correct', 'void']),
    ...(getReviewableReasons(receipt).length > 0 ? ['review'] : []),
  ];
};

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @returns {{actions: Actions, email: string | null, emailSheetProps: object, confirmSheetProps: object}}
 *   `email` is the producer's current address.
 */
export const useReceiptActions = (receipt) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  const { id: receiptId, producerId } = receipt;
  const canWeigh = useSelector((state) => selectHasPermission(state, 'weigh'));
  const email = useSelector((state) => selectProducer(state, producerId)?.email ?? null);
  const { sharePdf, confirmSheetProps } = usePdfSharing(receiptId);
  const [isEmailSheetVisible, setIsEmailSheetVisible] = useState(false);

  const resendTo = async (address) => {
    await dispatch(resendReceipt(receiptId));
    showToast(t('receipt.resendQueued', { email: address }));
  };

  const handlers = {
    share: sharePdf,
    resend: () => (email ? resendTo(email) : setIsEmailSheetVisible(true)),
    editEmail: () => setIsEmailSheetVisible(true),
    anotherProduct: async () =>
      openDraft(navigation, await dispatch(startDraftForAnotherProduct(receipt))),
    correct: () => navigation.navigate('Correction', { receiptId }),
    void: () => navigation.navigate('VoidReceipt', { receiptId }),
    reissue: async () => openDraft(navigation, await dispatch(reissueAsCopy(receipt))),
    review: async () => {
      await dispatch(markReviewed(receipt));
      showToast(t('receipt.markedAsReviewed'));
    },
  };

  const createAction = (name) => ({
    label: t(`receipt.actions.${name}`),
    icon: ICONS_BY_ACTION[name],
    onPress: withErrorToast(handlers[name]),
  });

  return {
    actions: Object.fromEntries(
      listActionNames(receipt, canWeigh).map((name) => [name, createAction(name)]),
    ),
    email,
    emailSheetProps: {
      visible: isEmailSheetVisible,
      producerId,
      email,
      onSaved: resendTo,
      onClose: () => setIsEmailSheetVisible(false),
    },
    confirmSheetProps,
  };
};
