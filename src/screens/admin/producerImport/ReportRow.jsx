import { memo } from 'react';
import { View } from 'react-native';

import { AppText, SplitLine } from '../../../components';
import { useTranslation } from '../../../translations';
import { getFieldErrorMessage } from '../../../utils/errorMessages';

// These faults belong to the whole row, so naming one field would mislead.
const ROW_ERROR_CODES = ['shiftedRow', 'unclosedQuote'];

const describeCause = (translation, row) =>
  translation.t(`producerImport.causes.${row.errorCode}`, {
    limit: row.limit,
    otherRowNumber: row.otherRowNumber,
    defaultValue: getFieldErrorMessage(translation, row),
  });

const describeValue = (t, field, value) => {
  if (!value) return t('producerImport.emptyValue');
  return field === 'vatStatus' ? t(`common.vatStatuses.${value}`) : value;
};

const Rejection = ({ row }) => {
  const translation = useTranslation();
  const { t } = translation;

  return (
    <View className="gap-0.5 rounded-md bg-dangerSurface px-3 py-2">
      {!ROW_ERROR_CODES.includes(row.errorCode) && (
        <AppText variant="detail" weight="bold" color="danger" numberOfLines={2}>
          {`${t(`producers.fields.${row.field}`)}: ${row.value || t('producerImport.emptyValue')}`}
        </AppText>
      )}
      <AppText variant="detail" color="danger">
        {describeCause(translation, row)}
      </AppText>
    </View>
  );
};

const Changes = ({ changes }) => {
  const { t } = useTranslation();

  return (
    <View className="gap-2 rounded-md bg-muted px-3 py-2">
      {changes.map(({ field, oldValue, newValue }) => (
        <View key={field}>
          <AppText variant="caption" color="textSecondary">
            {t(`producers.fields.${field}`)}
          </AppText>
          <AppText variant="detail">
            {`${describeValue(t, field, oldValue)} → `}
            <AppText variant="detail" weight="bold">
              {describeValue(t, field, newValue)}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
};

/**
 * @param {{row: object}} props A new, changed or rejected row of an ImportReport.
 * @returns {import('react').ReactNode}
 */
const ReportRow = ({ row }) => {
  const { t } = useTranslation();

  return (
    <View accessible className="gap-2 border-b border-divider px-5 py-3">
      <View>
        <SplitLine
          end={
            <AppText variant="detail" color="textSecondary">
              {t('producerImport.rowNumber', { number: row.rowNumber })}
            </AppText>
          }
        >
          <AppText variant="rowTitle" numberOfLines={3}>
            {row.name || t('producerImport.unnamed')}
          </AppText>
        </SplitLine>
        {row.vat && row.field !== 'vat' ? (
          <AppText variant="detail" color="textSecondary">
            {t('producers.vat', { vat: row.vat })}
          </AppText>
        ) : null}
      </View>
      {row.errorCode ? <Rejection row={row} /> : null}
      {row.changes ? <Changes changes={row.changes} /> : null}
    </View>
  );
};

export default memo(ReportRow);
