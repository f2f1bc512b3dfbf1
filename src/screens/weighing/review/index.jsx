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
import DraftWarnings from './DraftWarnings';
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

const LabeledValue = ({ icon, label, value }) => (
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
 * Shows a draft's totals and warnings, and issues it. Param: `draftId`.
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

  // "Issue receipt" appears where "Finish" was.
  const footer = (
    <DoubleTapGuard>
      <BottomBar note={t('weighing.issueNote')}>
        <Button
          label={t('weighing.issueReceipt')}
          disabled={weighings.some(({ errorCode }) => errorCode)}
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
      <DraftWarnings
        details={details}
        onChooseSize={() =>
          navigation.navigate('EditDraft', { draftId: draft.id, step: 'product' })
        }
      />
      <ToleranceCard details={details} />
      <KeyValueCard rows={listSummaryRows(t, formatKg, details)} />
      <LabeledValue
        icon="file-document-outline"
        label={t('weighing.documentType')}
        value={t(`common.documentTypes.${details.docType}`)}
      />
      {producer.email ? (
        <LabeledValue
          icon="email-outline"
          label={t('weighing.pdfRecipient')}
          value={producer.email}
        />
      ) : (
        <Notice
          icon="email-off-outline"
          message={t('weighing.noEmail')}
          actionLabel={t('weighing.addEmail')}
          onAction={() => navigation.navigate('ProducerForm', { producerId: producer.id })}
        />
      )}
      {draft.note !== null && (
        <LabeledValue icon="note-text-outline" label={t('weighing.note')} value={draft.note} />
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
