import { useState } from 'react';
import { View } from 'react-native';

import {
  AppText,
  BottomBar,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { usePhotoUri } from '../../shared/hooks/usePhotoUri';
import ZoomablePhoto from './ZoomablePhoto';

const Photo = ({ weighing: { seq, photoChecksum }, onSwipe }) => {
  const { t } = useTranslation();
  const { uri, isMissing, reload } = usePhotoUri(photoChecksum);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const errorTitle = t('common.photo.missing');

  if (isMissing) {
    return <ErrorState title={errorTitle} message={t('receipt.photo.missing')} onRetry={reload} />;
  }
  if (isUndecodable) {
    return (
      <EmptyState illustration="error" title={errorTitle} message={t('receipt.photo.damaged')} />
    );
  }
  if (!uri) return <LoadingState message={t('common.photo.loading')} />;
  return (
    <ZoomablePhoto
      uri={uri}
      label={t('receipt.photo.label', { number: seq })}
      onSwipe={onSwipe}
      onError={() => setIsUndecodable(true)}
    />
  );
};

const Pager = ({ index, count, onStep }) => {
  const { t } = useTranslation();

  return (
    <BottomBar>
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="tonal"
          icon="chevron-left"
          label={t('receipt.photo.previous')}
          disabled={index === 0}
          onPress={() => onStep(-1)}
          className="flex-1"
        />
        <AppText variant="value" aria-live="polite" className="flex-1 text-center">
          {t('receipt.photo.position', { position: index + 1, total: count })}
        </AppText>
        <IconButton
          variant="tonal"
          icon="chevron-right"
          label={t('receipt.photo.next')}
          disabled={index === count - 1}
          onPress={() => onStep(1)}
          className="flex-1"
        />
      </View>
    </BottomBar>
  );
};

/**
 * Scale photos, full screen. Params: `weighings`, each with `seq`, `photoChecksum` and an optional
 * `grossKg`, and `initialIndex`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const PhotoViewerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { weighings, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const weighing = weighings[index];
  const { seq, grossKg } = weighing;
  const hasPager = weighings.length > 1;

  const stepToPhoto = (step) => {
    if (weighings[index + step]) setIndex(index + step);
  };

  return (
    <Screen bottomInset={!hasPager}>
      <ScreenHeader
        title={t('common.binNumber', { number: seq })}
        subtitle={grossKg ? t('receipt.photo.gross', { weight: formatKg(grossKg, 1) }) : undefined}
        onBack={navigation.goBack}
      />
      <Photo key={index} weighing={weighing} onSwipe={stepToPhoto} />
      {hasPager && <Pager index={index} count={weighings.length} onStep={stepToPhoto} />}
    </Screen>
  );
};

export default PhotoViewerScreen;
