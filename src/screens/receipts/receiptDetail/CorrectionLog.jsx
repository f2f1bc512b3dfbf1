import { View } from 'react-native';

import { AppText, Icon, SectionHeader } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

const listValueChanges = (t, { formatKg, formatNumber }, { oldValues, newValues }) =>
  [
    { name: 'grossKg', label: t('common.gross'), formatValue: formatKg },
    { name: 'crates', label: t('weighing.crates'), formatValue: formatNumber },
    { name: 'crateWeightKg', label: t('weighing.crateWeight'), formatValue: formatKg },
    { name: 'containerTareKg', label: t('weighing.containerTare'), formatValue: formatKg },
  ]
    .filter(({ name }) => oldValues[name] !== newValues[name])
    .map(({ name, label, formatValue }) => ({
      label,
      oldValue: formatValue(oldValues[name]),
      newValue: formatValue(newValues[name]),
    }));

const ValueChange = ({ label, oldValue, newValue, ...textProps }) => (
  <AppText {...textProps}>
    {`${label}: `}
    <AppText {...textProps} color="textSecondary" className="line-through">
      {oldValue}
    </AppText>
    {` → ${newValue}`}
  </AppText>
);

const LogEntry = ({ correction, weighing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { oldKg, newKg, reason, byName, senderName, at, fromRevision } = correction;
  const revision = t('common.revisionNumber', { number: fromRevision + 1 });
  const valueChanges = weighing ? listValueChanges(t, format, correction) : [];

  return (
    <View accessible className="flex-row gap-3 border-b border-divider px-5 py-3">
      <Icon name={weighing ? 'pencil-outline' : 'cancel'} color="textSecondary" />
      <View className="flex-1">
        <ValueChange
          variant="rowTitle"
          label={
            weighing ? t('common.binNumber', { number: weighing.seq }) : t('common.statuses.void')
          }
          oldValue={format.formatKg(oldKg)}
          newValue={format.formatKg(newKg)}
        />
        {valueChanges.map((change) => (
          <ValueChange key={change.label} variant="detail" color="textSecondary" {...change} />
        ))}
        <AppText>{t('receipt.quotedReason', { reason })}</AppText>
        <AppText variant="detail" color="textSecondary">
          {`${byName} · ${format.formatDateTime(at)} · ${revision}`}
        </AppText>
        {senderName ? (
          <AppText variant="detail" color="textSecondary">
            {`${t('receipt.details.sender')}: ${senderName}`}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

/**
 * Every correction with its old and new values, oldest first.
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const CorrectionLog = ({ receipt: { corrections, weighings } }) => {
  const { t } = useTranslation();

  if (corrections.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('receipt.corrections')} />
      {corrections.map((correction) => (
        <LogEntry
          key={correction.id}
          correction={correction}
          weighing={weighings.find(({ id }) => id === correction.weighingId)}
        />
      ))}
    </>
  );
};

export default CorrectionLog;
