import { getReceiptNumber } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  BottomBar,
  Button,
  ConfirmSheet,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';
import { getErrorMessage } from '../../../utils/errorMessages';
import ReceiptLoader from '../shared/receiptLoader';
import { usePdfSharing } from '../shared/usePdfSharing';
import { useHasTransitionEnded, useReceiptPdf } from './controller';

const describePdf = (t, { pageCount, photoCount }) =>
  [
    t('receipt.pdf.pageCount', { count: pageCount }),
    t('common.photoCount', { count: photoCount }),
  ].join(' · ');

const PdfContent = ({ pdf, error, reportViewError, rebuildPdf }) => {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();

  if (error) {
    return (
      <ErrorState
        title={t('receipt.pdf.errorTitle')}
        message={getErrorMessage(t, error)}
        onRetry={rebuildPdf}
      />
    );
  }
  if (!pdf) return <LoadingState message={t('receipt.pdf.building')} />;
  return (
    <>
      {pdf.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={t('receipt.pdf.missingPhotos', { count: pdf.missingPhotoCount })}
          actionLabel={t('common.retry')}
          onAction={rebuildPdf}
          className="m-3"
        />
      )}
      <View className="flex-1 bg-divider px-2 pt-2">
        <PdfView key={pdf.uri} uri={pdf.uri} onError={reportViewError} />
      </View>
    </>
  );
};

const ReceiptPdf = ({ receipt, canBuild }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pdfCache, sharePdf, confirmSheetProps } = usePdfSharing(receipt.id);
  const pdfState = useReceiptPdf(receipt, pdfCache, canBuild);
  const { pdf } = pdfState;

  return (
    <Screen>
      <ScreenHeader
        title={getReceiptNumber(receipt)}
        subtitle={pdf ? describePdf(t, pdf) : t('receipt.pdf.title')}
        onBack={navigation.goBack}
      />
      <PdfContent {...pdfState} />
      <BottomBar>
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          disabled={!pdf}
          onPress={sharePdf}
        />
      </BottomBar>
      <ConfirmSheet {...confirmSheetProps} />
    </Screen>
  );
};

/**
 * The PDF of a receipt, full screen. Param: `receiptId`.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const ReceiptPdfScreen = ({ route }) => {
  const { t } = useTranslation();
  const hasTransitionEnded = useHasTransitionEnded();

  return (
    <ReceiptLoader receiptId={route.params.receiptId} title={t('receipt.pdf.title')}>
      {(receipt) => <ReceiptPdf receipt={receipt} canBuild={hasTransitionEnded} />}
    </ReceiptLoader>
  );
};

export default ReceiptPdfScreen;
