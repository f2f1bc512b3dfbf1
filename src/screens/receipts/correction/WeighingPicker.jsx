import { getReceiptNumber } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList } from 'react-native';

import { Screen, ScreenHeader, SectionHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import ReceiptWeighingRow from '../shared/receiptWeighingRow';

/**
 * @param {{receipt: import('@kantari/core').Receipt}} props
 * @returns {import('react').ReactNode}
 */
const WeighingPicker = ({ receipt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receiptId = receipt.id;

  const openForm = useCallback(
    ({ id: weighingId }) => {
      // Unlike navigate, push would open a second form on a double tap.
      if (navigation.isFocused()) navigation.push('Correction', { receiptId, weighingId });
    },
    [navigation, receiptId],
  );

  const renderWeighing = ({ item }) => (
    <ReceiptWeighingRow chevron receipt={receipt} weighing={item} onPress={openForm} />
  );

  return (
    <Screen bottomInset>
      <ScreenHeader
        title={t('receipt.correction.title')}
        subtitle={`${getReceiptNumber(receipt)} · ${receipt.snapshot.producer.name}`}
        onBack={navigation.goBack}
      />
      <SectionHeader title={t('receipt.correction.chooseBin')} value={t('common.net')} />
      <FlatList data={receipt.weighings} renderItem={renderWeighing} windowSize={5} />
    </Screen>
  );
};

export default WeighingPicker;
