import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  AppText,
  BottomBar,
  Button,
  ConfirmSheet,
  Icon,
  IconButton,
  Screen,
  ScreenHeader,
  TextScaleLimit,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';
import { truncateName } from '../../shared/truncateName';
import WeighingPhoto from '../../shared/weighingPhoto';
import { useBackInterceptor } from '../useBackInterceptor';
import { useBinEntry } from './controller';
import CratesField from './CratesField';
import { getEntryStatus } from './entryStatus';
import GrossField from './GrossField';
import Keypad from './Keypad';
import NetCard from './NetCard';

/**
 * Confirms or edits one bin, with the app's own keypad. Param: `draftId`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const BinEntryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const isCompact = useIsCompact();
  const bin = useBinEntry({ navigation, route });
  const { values, readStatus, shownError, activeFieldName } = bin;
  const {
    draft: { entry, isCapturing },
    producer,
    product,
  } = bin.details;
  const status = getEntryStatus({ entry, values, readStatus, shownError });

  const [visibleSheetName, setVisibleSheetName] = useState(null);
  useBackInterceptor(() =>
    bin.hasChanges || isCapturing ? setVisibleSheetName('discard') : bin.discardChanges(),
  );

  const getSheetProps = (sheetName, runAction) => ({
    danger: true,
    visible: visibleSheetName === sheetName,
    onClose: () => setVisibleSheetName(null),
    onConfirm: () => {
      setVisibleSheetName(null);
      return runAction();
    },
  });

  const openPhoto = () =>
    navigation.navigate('PhotoViewer', {
      weighings: [{ seq: bin.seq, photoChecksum: entry.photoChecksum }],
      initialIndex: 0,
    });

  return (
    <Screen>
      <ScreenHeader
        title={t('common.binNumber', { number: bin.seq })}
        subtitle={`${truncateName(producer.name, 20)} · ${product.name}`}
        onBack={navigation.goBack}
        right={
          bin.isEditing && (
            <IconButton
              icon="trash-can-outline"
              label={t('weighing.removeBin')}
              disabled={isCapturing}
              onPress={() => setVisibleSheetName('remove')}
            />
          )
        }
      />
      <TextScaleLimit maxScale={isCompact ? 1 : 1.3}>
        <ScrollView
          className="grow-0"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className={`px-5 ${isCompact ? 'pt-2' : 'pt-3.5'}`}>
            <View className="flex-row gap-3">
              <WeighingPhoto
                weighing={entry}
                width={isCompact ? 92 : 116}
                height={isCompact ? 70 : 96}
                onPress={entry.photoChecksum ? openPhoto : undefined}
              />
              <GrossField
                text={values.grossText}
                readStatus={readStatus}
                isActive={activeFieldName === 'grossText'}
                isHighlighted={status.color === 'warning'}
                onPress={() => bin.activateField('grossText')}
              />
            </View>
            <View className="flex-row items-center gap-1.5">
              <Icon name={status.icon} size={20} color={status.color} />
              <AppText
                variant="detail"
                weight="bold"
                color={status.color}
                aria-live="polite"
                className="flex-1"
              >
                {t(status.messageKey, { weight: formatKg(entry.readKg ?? 0) })}
              </AppText>
              <Button
                variant="link"
                label={entry.photoChecksum ? t('weighing.retake') : t('weighing.takePhoto')}
                onPress={bin.retakePhoto}
              />
            </View>
            <View className={isCompact ? 'gap-1' : 'gap-2.5'}>
              <CratesField
                text={values.cratesText}
                crateWeightKg={values.crateWeightKg}
                isActive={activeFieldName === 'cratesText'}
                onPress={() => bin.activateField('cratesText')}
                onAdd={bin.addCrates}
              />
              <NetCard values={values} onSave={bin.saveContainerTare} />
            </View>
          </View>
        </ScrollView>
        <Keypad isDecimalEnabled={activeFieldName === 'grossText'} onPressKey={bin.pressKey} />
      </TextScaleLimit>
      <BottomBar divider={false}>
        <Button
          size={isCompact ? 'medium' : 'large'}
          icon="check"
          label={t('common.confirm')}
          disabled={isCapturing}
          onPress={bin.confirmBin}
        />
      </BottomBar>
      <ConfirmSheet
        {...getSheetProps('discard', bin.discardChanges)}
        title={bin.isEditing ? t('common.discardChanges.title') : t('weighing.discardBinTitle')}
        message={bin.isEditing ? t('weighing.discardEditMessage') : t('weighing.discardBinMessage')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
      />
      <ConfirmSheet
        {...getSheetProps('remove', bin.removeBin)}
        title={t('weighing.removeBinTitle', { number: bin.seq })}
        confirmLabel={t('weighing.remove')}
      />
    </Screen>
  );
};

export default BinEntryScreen;
