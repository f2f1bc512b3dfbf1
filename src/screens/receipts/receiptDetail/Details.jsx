import { getReceiptDeviation } from '@kantari/core';

import { KeyValueCard, SectionHeader } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

const describeExpectation = (t, { formatKg, formatPercent }, receipt) => {
  const deviation = getReceiptDeviation(receipt);
  if (!deviation) return {};
  const sign = deviation.kg > 0 ? '+' : '';
  return {
    expected: formatKg(receipt.expectedKg),
    actual: formatKg(receipt.netTotalKg),
    deviation: `${sign}${formatKg(deviation.kg)} (${formatPercent(deviation.pct)})`,
    tolerance: `${formatPercent(receipt.snapshot.tolerancePct)} · ${t(`weighing.bands.${deviation.band}`)}`,
  };
};

const describeDelivery = (
  t,
  { provisionalNumber, snapshot, transporter, transportPlate, note },
) => ({
  provisionalNumber,
  vat: snapshot.producer.vat,
  transporter: t(`common.transporters.${transporter}`),
  plate: transportPlate,
  note,
});

const describeHandling = (t, { formatDateTime }, receipt) => {
  const { operatorName, senderName, sentAt, sentTo, sharedRevision } = receipt;
  return {
    operator: operatorName,
    sender: senderName,
    sentTo,
    sentAt: sentAt && formatDateTime(sentAt),
    shared: sharedRevision && t('common.revisionNumber', { number: sharedRevision }),
  };
};

const describeReview = ({ formatDateTime }, { review, revision }) => {
  if (!review) return {};
  return {
    reviewer: review.byName,
    reviewedAt: formatDateTime(review.at),
    reviewedRevision: revision > 1 && review.revision,
  };
};

const toCardRows = (t, groups) =>
  groups
    .map((group) => Object.entries(group).filter(([, value]) => value))
    .filter((entries) => entries.length > 0)
    .flatMap((entries, groupIndex) =>
      entries.map(([name, value], index) => ({
        label: t(`receipt.details.${name}`),
        value,
        dividerAbove: groupIndex > 0 && index === 0,
      })),
    );

/**
 * Expected against actual weight, transport, and who weighed, sent and reviewed the receipt.
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const Details = ({ receipt }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = toCardRows(t, [
    describeExpectation(t, format, receipt),
    describeDelivery(t, receipt),
    describeHandling(t, format, receipt),
    describeReview(format, receipt),
  ]);

  return (
    <>
      <SectionHeader title={t('receipt.details.title')} />
      <KeyValueCard rows={rows} className="mx-5 my-4" />
    </>
  );
};

export default Details;
