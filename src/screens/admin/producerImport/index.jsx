import { IconButton, LoadingState, Screen, ScreenHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import { useProducerImport } from './controller';
import ImportFooter from './ImportFooter';
import Introduction from './Introduction';
import Preview from './Preview';
import Result from './Result';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ProducerImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const producerImport = useProducerImport();
  const { file, report, isChecking, isSaving, isSaved, chooseFile } = producerImport;
  const isPreview = Boolean(report) && !isSaved;

  return (
    <Screen>
      <ScreenHeader
        title={t('producerImport.title')}
        subtitle={file?.name}
        onBack={navigation.goBack}
        right={
          isPreview && (
            <IconButton
              icon="folder-open-outline"
              label={t('producerImport.chooseAnotherFile')}
              disabled={isSaving}
              onPress={chooseFile}
            />
          )
        }
      />
      {!report &&
        (isChecking ? <LoadingState message={t('producerImport.checking')} /> : <Introduction />)}
      {isPreview && <Preview producerImport={producerImport} />}
      {isSaved ? <Result report={report} /> : null}
      <ImportFooter producerImport={producerImport} />
    </Screen>
  );
};

export default ProducerImportScreen;
