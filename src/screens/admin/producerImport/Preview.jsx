import { VAT_STATUSES } from '@kantari/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText, ChipGroup, Notice, SectionHeader } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { countImportedRows, listRowGroups } from './controller';
import ReportList from './ReportList';
import ReportTotals from './ReportTotals';

const MAX_LISTED_COLUMN_COUNT = 20;

const VatStatusQuestion = ({ count, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <View className="gap-1 rounded-md bg-warningSurface p-4">
      <AppText variant="label" color="warning">
        {t('producerImport.missingVatStatus', { count })}
      </AppText>
      <AppText variant="detail" color="warning">
        {t('producerImport.vatStatusQuestion', { count })}
      </AppText>
      <ChipGroup
        label={t('producers.fields.vatStatus')}
        value={value}
        options={VAT_STATUSES.map((status) => ({
          value: status,
          label: t(`common.vatStatuses.${status}`),
        }))}
        onChange={onChange}
        className="mt-2"
      />
    </View>
  );
};

/**
 * @param {{producerImport: import('./controller').ProducerImport}} props
 * @returns {import('react').ReactNode}
 */
const Preview = ({ producerImport: { report, missingVatStatus, setMissingVatStatus } }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { missingVatStatusCount, ignoredColumns } = report;
  const groups = useMemo(() => listRowGroups(report), [report]);
  const [groupIndex, setGroupIndex] = useState(0);
  const group = groups[groupIndex];

  return (
    <ReportList rows={group?.rows ?? []}>
      <View>
        <View className="gap-3 p-5">
          {missingVatStatusCount > 0 && (
            <VatStatusQuestion
              count={missingVatStatusCount}
              value={missingVatStatus}
              onChange={setMissingVatStatus}
            />
          )}
          {countImportedRows(report) === 0 && (
            <Notice tone="warning" message={t('producerImport.nothingToImport')} />
          )}
          <ReportTotals report={report} />
          {ignoredColumns.length > 0 && (
            <Notice
              title={t('producerImport.ignoredColumns', { count: ignoredColumns.length })}
              message={ignoredColumns.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ')}
            />
          )}
          {groups.length > 1 && (
            <ChipGroup
              label={t('producerImport.rowsToShow')}
              value={groupIndex}
              options={groups.map(({ kind }, index) => ({
                value: index,
                label: t(`producerImport.groups.${kind}.name`),
              }))}
              onChange={setGroupIndex}
            />
          )}
        </View>
        {group ? (
          <SectionHeader
            title={t(`producerImport.groups.${group.kind}.title`)}
            value={formatNumber(group.rows.length)}
          />
        ) : null}
      </View>
    </ReportList>
  );
};

export default Preview;
