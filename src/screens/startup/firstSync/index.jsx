import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  BottomBar,
  Button,
  ErrorState,
  FormScreen,
  Illustration,
  ProgressBar,
  ScreenHeader,
} from '../../../components';
import { selectUser } from '../../../redux/selectors/session';
import { selectSyncStatus } from '../../../redux/selectors/sync';
import { signOut } from '../../../redux/thunks/session';
import { syncNow } from '../../../redux/thunks/sync';
import { colors } from '../../../themes';
import { useFormat, useTranslation } from '../../../translations';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

const DownloadProgress = ({ status: { pulledReceiptCount, remainingReceiptCount } }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const totalCount = pulledReceiptCount + remainingReceiptCount;
  const progressText = t('sync.firstSync.progress', {
    downloaded: formatNumber(pulledReceiptCount),
    total: formatNumber(totalCount),
  });

  return (
    <View className="grow items-center justify-center gap-3 px-8 py-6">
      <Illustration name="crate" />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {t('sync.firstSync.title')}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {t('sync.firstSync.message')}
      </AppText>
      <ProgressBar
        label={t('sync.firstSync.title')}
        value={pulledReceiptCount}
        max={totalCount}
        className="mt-3 w-full"
      />
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.text} />
        <AppText variant="detail" weight="semibold" tabular className="shrink">
          {totalCount > 0 ? progressText : t('sync.firstSync.connecting')}
        </AppText>
      </View>
    </View>
  );
};

const DownloadStatus = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const retrySync = () => dispatch(syncNow());

  if (!status.isOnline) {
    return (
      <ErrorState
        title={t('sync.firstSync.offlineTitle')}
        message={t('sync.firstSync.offlineMessage')}
        onRetry={retrySync}
      />
    );
  }
  if (status.errorCode && !status.isSyncing) {
    return (
      <ErrorState
        title={t('sync.firstSync.errorTitle')}
        message={getErrorMessage(t, { code: status.errorCode })}
        onRetry={retrySync}
      />
    );
  }
  return <DownloadProgress status={status} />;
};

/**
 * Covers the app until the company's data is on the phone.
 * @returns {import('react').ReactNode}
 */
const FirstSyncScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const user = useSelector(selectUser);

  const footer = (
    <BottomBar divider={false}>
      <Button
        variant="link"
        label={t('sync.firstSync.signOut')}
        onPress={withErrorToast(() => dispatch(signOut()))}
      />
    </BottomBar>
  );

  return (
    <FormScreen
      padded={false}
      header={<ScreenHeader title={t('common.appName')} subtitle={user.email} />}
      footer={footer}
    >
      <DownloadStatus />
    </FormScreen>
  );
};

export default FirstSyncScreen;
