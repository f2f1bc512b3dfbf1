import { sumKg } from '@kantari/core';
import { View } from 'react-native';

import {
  AppText,
  BottomBar,
  Button,
  ConfirmSheet,
  DoubleTapGuard,
  FormScreen,
  Icon,
  KeyValueCard,
  Notice,
  ScreenHeader,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';
import { useDraftDetails } from '../useDraftDetails';
import { useIssuing } from './controller';
import ToleranceCard from './ToleranceCard';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

const listTareRows = (t, formatKg, { totals, weighings }) => {
  const containersKg = sumKg(weighings.map(({ containerTareKg }) => containerTareKg));
  const cratesRow = {
    label: t('weighing.tareOfCrates', { count: totals.crates }),
    value: formatKg(sumKg([totals.tareKg, -containersKg]), 1),
  };
  const containersRow = { label: t('weighing.tareOfContainers'), value: formatKg(containersKg, 1) };
  return containersKg > 0 ? [cratesRow, containersRow] : [cratesRow];
};

const listSummaryRows = (t, formatKg, { draft, producer, product, size, totals, weighings }) => [
  { label: t('common.producer'), value: producer.name },
  { label: t('common.product'), value: joinParts(product.name, size?.label) },
  {
    label: t('weighing.transportedBy'),
    value: joinParts(t(`common.transporters.${draft.transporter}`), draft.transportPlate),
  },
  {
    label: t('weighing.grossOfBins', { count: weighings.length }),
    value: formatKg(totals.grossKg, 1),
    dividerAbove: true,
  },
  ...listTareRows(t, formatKg, { totals, weighings }),
];

const Fact = ({ icon, label, value }) => (
  <View accessible className="flex-row gap-3">
    <View className="pt-2">
      <Icon name={icon} color="textSecondary" />
    </View>
    <View className="flex-1">
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </View>
  </View>
);

/**
 * The last look at a draft before it is issued. Param: `draftId`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const ReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatKg } = useFormat();
  const { clock } = useAdapters();
  const details = useDraftDetails(route.params.draftId);
  const { draft, producer, weighings } = details;
  const { isAskingAboutDate, issueDraft, closeDateWarning } = useIssuing(navigation, draft.id);
  const invalidWeighing = weighings.find(({ errorCode }) => errorCode);
  const outlier = weighings.find(({ isOutlier }) => isOutlier);

  // "Issue receipt" appears where "Finish" was.
  const footer = (
    <DoubleTapGuard>
      <BottomBar note={t('weighing.issueNote')}>
        <Button
          label={t('weighing.issueReceipt')}
          disabled={Boolean(invalidWeighing)}
          onPress={issueDraft}
        />
      </BottomBar>
    </DoubleTapGuard>
  );

  return (
    <FormScreen
      header={<ScreenHeader title={t('weighing.review')} onBack={navigation.goBack} />}
      footer={footer}
    >
      {invalidWeighing && (
        <Notice tone="danger" message={t('weighing.invalidBin', { number: invalidWeighing.seq })} />
      )}
      {outlier && (
        <Notice
          tone="warning"
          message={t('weighing.outlierBin', {
            number: outlier.seq,
            weight: formatKg(outlier.grossKg),
          })}
        />
      )}
      <ToleranceCard details={details} />
      <KeyValueCard rows={listSummaryRows(t, formatKg, details)} />
      <Fact
        icon="file-document-outline"
        label={t('weighing.documentType')}
        value={t(`common.documentTypes.${details.docType}`)}
      />
      {producer.email ? (
        <Fact icon="email-outline" label={t('weighing.pdfRecipient')} value={producer.email} />
      ) : (
        <Notice
          icon="email-off-outline"
          message={t('weighing.noEmail')}
          actionLabel={t('weighing.addEmail')}
          onAction={() => navigation.navigate('ProducerForm', { producerId: producer.id })}
        />
      )}
      {draft.note !== null && (
        <Fact icon="note-text-outline" label={t('weighing.note')} value={draft.note} />
      )}
      <ConfirmSheet
        danger
        visible={isAskingAboutDate}
        title={t('weighing.dateWarningTitle')}
        message={t('weighing.dateWarningMessage', { dateTime: formatDateTime(clock.now()) })}
        confirmLabel={t('weighing.issueWithDate')}
        cancelLabel={t('weighing.keepDraft')}
        onConfirm={() => issueDraft({ isDateConfirmed: true })}
        onClose={closeDateWarning}
      />
    </FormScreen>
  );
};

export default ReviewScreen;
