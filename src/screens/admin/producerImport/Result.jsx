import { View } from 'react-native';

import { AppText, Icon, SectionHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import ReportList from './ReportList';
import ReportTotals from './ReportTotals';

/**
 * @param {{report: import('@kantari/core').ImportReport}} props
 * @returns {import('react').ReactNode}
 */
const Result = ({ report }) => {
  const { t } = useTranslation();
  const hasRejectedRows = report.rejectedRows.length > 0;

  return (
    <ReportList rows={report.rejectedRows}>
      <View>
        <View className="gap-5 p-5">
          <View className="items-center gap-1 pt-2">
            <Icon name="check-circle" size={72} color="success" />
            <AppText role="heading" variant="title" color="success" className="text-center">
              {t('producerImport.result.title')}
            </AppText>
            <AppText color="textSecondary" className="text-center">
              {t(
                hasRejectedRows
                  ? 'producerImport.result.partial'
                  : 'producerImport.result.complete',
              )}
            </AppText>
          </View>
          <ReportTotals report={report} />
        </View>
        {hasRejectedRows && <SectionHeader title={t('producerImport.result.rejected')} />}
      </View>
    </ReportList>
  );
};

export default Result;
