import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { BottomBar, Button, Notice } from '../../../components';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { countImportedRows } from './controller';

/**
 * The next step of the import, under the reason why it failed or cannot be taken yet.
 * @param {{producerImport: import('./controller').ProducerImport}} props
 * @returns {import('react').ReactNode}
 */
const ImportFooter = ({ producerImport }) => {
  const { report, isSaved, isChecking, missingVatStatus, error, chooseFile, saveImport } =
    producerImport;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  if (isSaved) {
    return (
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    );
  }

  const rowCount = report ? countImportedRows(report) : 0;
  const needsVatStatus = report?.missingVatStatusCount > 0 && !missingVatStatus;
  const vatStatusNote = needsVatStatus ? t('producerImport.chooseVatStatus') : undefined;

  return (
    <BottomBar note={isOnline ? vatStatusNote : t('producerImport.offline')}>
      {error ? <Notice tone="danger" message={getErrorMessage(t, error)} /> : null}
      {rowCount > 0 ? (
        <Button
          label={t('producerImport.save', { count: rowCount })}
          disabled={!isOnline || needsVatStatus}
          onPress={saveImport}
        />
      ) : (
        <Button
          icon="file-import-outline"
          label={t('producerImport.chooseFile')}
          disabled={!isOnline || isChecking}
          onPress={chooseFile}
        />
      )}
    </BottomBar>
  );
};

export default ImportFooter;
