import { hasConflictingLateReading } from '@kantari/core';
import { FlatList } from 'react-native';

import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  WeighingRow,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { truncateName } from '../../shared/truncateName';
import WeighingPhoto from '../../shared/weighingPhoto';
import { useDraftDetails } from '../useDraftDetails';
import { useEntryNavigation, useWeighingActions } from './controller';
import DraftMenu from './DraftMenu';
import RunningTotal from './RunningTotal';
import UndoBar from './UndoBar';

const listChips = (t, formatKg, weighing) =>
  [
    weighing.errorCode && { tone: 'danger', label: t(`validation.${weighing.errorCode}`) },
    weighing.isOutlier && { tone: 'warning', label: t('weighing.outlier') },
    hasConflictingLateReading(weighing) && {
      tone: 'warning',
      label: t('weighing.readingDiffers', { weight: formatKg(weighing.readKg) }),
    },
  ].filter(Boolean);

/**
 * The bins of a draft, newest first. Param: `draftId`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const WeighingScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const details = useDraftDetails(route.params.draftId);
  const { draft, producer, product, totals, weighings } = details;
  const actions = useWeighingActions(navigation, draft.id);
  const hasBins = weighings.length > 0;
  useEntryNavigation(navigation, draft);

  const renderBin = ({ item }) => (
    <WeighingRow
      number={item.seq}
      grossKg={item.grossKg}
      tareKg={item.tareKg}
      netKg={item.netKg}
      thumbnail={<WeighingPhoto weighing={item} />}
      chips={listChips(t, formatKg, item)}
      onPress={() => actions.editBin(item.id)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('weighing.title')}
        subtitle={`${truncateName(producer.name, 20)} · ${product.name}`}
        onBack={navigation.goBack}
        right={<DraftMenu details={details} actions={actions} />}
      >
        <RunningTotal details={details} />
      </ScreenHeader>
      {hasBins && (
        <SectionHeader
          title={`${t('common.binCount', { count: weighings.length })} · ${t('common.crateCount', { count: totals.crates })}`}
          value={t('common.net')}
        />
      )}
      <FlatList
        data={[...weighings].reverse()}
        renderItem={renderBin}
        contentContainerClassName="grow"
        ListEmptyComponent={
          <EmptyState
            illustration="crate"
            message={t('weighing.noBins')}
            actionLabel={t('weighing.addWithoutPhoto')}
            onAction={actions.addBinWithoutPhoto}
          />
        }
      />
      {draft.undo && (
        <UndoBar undo={draft.undo} onUndo={actions.undoChange} onTimeout={actions.clearUndo} />
      )}
      <BottomBar row>
        {hasBins && (
          <Button
            variant="secondary"
            size="large"
            label={t('weighing.finish')}
            disabled={draft.isCapturing}
            onPress={actions.openReview}
            className="grow"
          />
        )}
        <Button
          size="large"
          icon="camera-outline"
          label={hasBins ? t('weighing.addBin') : t('weighing.photoOfScale')}
          onPress={actions.addBin}
          className="shrink grow-[2]"
        />
      </BottomBar>
    </Screen>
  );
};

export default WeighingScreen;
