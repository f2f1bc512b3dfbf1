import { getReceiptNumber, hasPhoto, sumWeighings } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import {
  Button,
  ConfirmSheet,
  DoubleTapGuard,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { usePullToSync } from '../../shared/hooks/usePullToSync';
import { openPhotoViewer } from '../shared/openPhotoViewer';
import ReceiptLoader from '../shared/receiptLoader';
import ReceiptWeighingRow from '../shared/receiptWeighingRow';
import ActionBar from './ActionBar';
import ActionMenu from './ActionMenu';
import { useReceiptActions } from './controller';
import CorrectionLog from './CorrectionLog';
import Details from './Details';
import EmailSheet from './EmailSheet';
import Overview from './Overview';
import PdfPreview from './PdfPreview';
import ReasonNotices from './ReasonNotices';

// Keeps the sections below the bins within reach on a long receipt.
const COLLAPSED_WEIGHING_COUNT = 10;

const getSubtitle = (t, { formatDateTime }, { issuedAt, revision }) =>
  revision > 1
    ? `${formatDateTime(issuedAt)} · ${t('common.revisionNumber', { number: revision })}`
    : formatDateTime(issuedAt);

const describeWeighings = (t, weighings) =>
  [
    t('common.binCount', { count: weighings.length }),
    t('common.crateCount', { count: sumWeighings(weighings).crates }),
  ].join(' · ');

const ReceiptDetail = ({ receipt, isJustIssued }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const refreshProps = usePullToSync();
  const { actions, email, emailSheetProps, confirmSheetProps } = useReceiptActions(receipt);
  const [isExpanded, setIsExpanded] = useState(false);
  const { weighings } = receipt;
  const visibleWeighings = isExpanded ? weighings : weighings.slice(0, COLLAPSED_WEIGHING_COUNT);
  const receiptNumber = getReceiptNumber(receipt);

  const showPhoto = useCallback(
    (weighing) => openPhotoViewer(navigation, weighings, weighing),
    [navigation, weighings],
  );

  const renderWeighing = ({ item }) => (
    <ReceiptWeighingRow
      receipt={receipt}
      weighing={item}
      onPress={hasPhoto(item) ? showPhoto : undefined}
    />
  );

  const listHeader = (
    <>
      <Overview receipt={receipt} isJustIssued={isJustIssued} />
      <ReasonNotices receipt={receipt} email={email} editEmailAction={actions.editEmail} />
      <SectionHeader title={describeWeighings(t, weighings)} value={t('common.net')} />
    </>
  );

  const listFooter = (
    <>
      {visibleWeighings.length < weighings.length && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('receipt.showAllBins', { count: weighings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <CorrectionLog receipt={receipt} />
      <PdfPreview receipt={receipt} />
      <Details receipt={receipt} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={receiptNumber}
        subtitle={getSubtitle(t, format, receipt)}
        onBack={navigation.goBack}
        right={<ActionMenu title={receiptNumber} actions={actions} isJustIssued={isJustIssued} />}
      />
      <FlatList
        data={visibleWeighings}
        renderItem={renderWeighing}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        // Each mounted row may download and decode a photo.
        windowSize={5}
        {...refreshProps}
      />
      <DoubleTapGuard layoutKey={[receipt.revision, ...Object.keys(actions)].join()}>
        <ActionBar actions={actions} isJustIssued={isJustIssued} hasEmail={email !== null} />
      </DoubleTapGuard>
      <EmailSheet {...emailSheetProps} />
      <ConfirmSheet {...confirmSheetProps} />
    </Screen>
  );
};

/**
 * An issued receipt. Params: `receiptId`, and `isJustIssued` when it follows Review.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const ReceiptDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { receiptId, isJustIssued = false } = route.params;

  return (
    <ReceiptLoader receiptId={receiptId} title={t('receipt.title')}>
      {(receipt) => (
        <ReceiptDetail receipt={receipt} isJustIssued={isJustIssued && receipt.revision === 1} />
      )}
    </ReceiptLoader>
  );
};

export default ReceiptDetailScreen;
