import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  BottomBar,
  Button,
  ChipGroup,
  ConfirmSheet,
  FormScreen,
  ProgressBar,
  ScreenHeader,
} from '../../../components';
import { selectSyncStatus } from '../../../redux/selectors/sync';
import { useFormat, useTranslation } from '../../../translations';
import DayRangeFields, { isRangeInverted } from '../../shared/dayRangeFields';
import { useExportRun, useRangeSelection } from './controller';
import FormatPicker from './FormatPicker';
import RangeSummary from './RangeSummary';

/**
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const ExportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const lastSyncAt = useSelector((state) => selectSyncStatus(state).lastSyncAt);
  const { periods, period, range, selectPeriod, changeRange } = useRangeSelection();
  const { progress, runExport, confirmSheetProps } = useExportRun();
  const [format, setFormat] = useState('xlsx');
  const isInverted = isRangeInverted(range);
  const progressText = progress && t(`exports.${progress.step}`);

  const footer = (
    <BottomBar note={progressText}>
      {progress && <ProgressBar label={progressText} value={progress.percent} max={100} />}
      <Button
        icon="share-variant-outline"
        label={t('exports.submit')}
        disabled={isInverted}
        onPress={() => runExport({ format, range })}
      />
    </BottomBar>
  );

  return (
    <FormScreen
      header={<ScreenHeader title={t('exports.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <View className="gap-3">
        <AppText variant="label">{t('exports.period')}</AppText>
        <ChipGroup
          label={t('exports.period')}
          value={period}
          options={periods.map((value) => ({ value, label: t(`exports.periods.${value}`) }))}
          onChange={selectPeriod}
        />
        <DayRangeFields range={range} onChange={changeRange} />
      </View>
      <FormatPicker value={format} onChange={setFormat} />
      {!isInverted && <RangeSummary {...range} lastSyncAt={lastSyncAt} />}
      <ConfirmSheet
        title={t('exports.syncFailedTitle')}
        message={t('exports.syncFailedMessage', { dateTime: formatDateTime(lastSyncAt) })}
        confirmLabel={t('exports.exportAnyway')}
        {...confirmSheetProps}
      />
    </FormScreen>
  );
};

export default ExportScreen;
