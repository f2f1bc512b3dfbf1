import { hasPhoto } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ListRow, SectionHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import WeighingPhoto from '../../shared/weighingPhoto';

const PageThumbnail = ({ weighing }) => (
  <View aria-hidden className="my-1 h-28 w-[84px] overflow-hidden rounded-md border border-outline">
    <View className="h-5 bg-header" />
    <View className="gap-[7px] p-2">
      <View className="h-[3px] w-11/12 bg-divider" />
      <View className="h-[3px] w-2/3 bg-divider" />
      <View className="h-[3px] bg-divider" />
      <View className="h-[3px] bg-divider" />
      {weighing ? <WeighingPhoto weighing={weighing} width={40} height={32} /> : null}
    </View>
  </View>
);

/**
 * Opens the PDF. The thumbnail is drawn, so that opening a receipt neither downloads all of its
 * photos nor blocks the JavaScript thread with a build.
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const PdfPreview = ({ receipt: { id, docType, weighings } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photographedWeighings = weighings.filter(hasPhoto);
  const photoCount = t('common.photoCount', { count: photographedWeighings.length });

  return (
    <>
      <SectionHeader title={t('receipt.pdf.title')} />
      <ListRow
        chevron
        leading={<PageThumbnail weighing={photographedWeighings[0]} />}
        title={t('receipt.pdf.documentName')}
        detail={`${t(`common.documentTypes.${docType}`)}\n${photoCount}`}
        onPress={() => navigation.navigate('ReceiptPdf', { receiptId: id })}
      />
    </>
  );
};

export default PdfPreview;
