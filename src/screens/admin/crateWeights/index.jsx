import { View } from 'react-native';

import { AppText, FormScreen, ScreenHeader } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import { getFieldProps } from '../../shared/inputProps';
import { formatCrateWeights, getCommonCrateWeight } from '../shared/crateWeights';
import { useCrateWeightsForm } from './controller';

const MAX_HALF_WIDTH_LABEL_LENGTH = 16;

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const CrateWeightsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const hasLargeText = useHasLargeText();
  const { products, form, submit, isSubmitting } = useCrateWeightsForm();
  const isSingleColumn =
    hasLargeText || products.some(({ name }) => name.length > MAX_HALF_WIDTH_LABEL_LENGTH);

  return (
    <FormScreen
      header={<ScreenHeader title={t('admin.crateWeights.title')} onBack={navigation.goBack} />}
      footer={
        <FormFooter
          needsConnection
          control={form.control}
          icon="check"
          label={t('admin.crateWeights.confirm')}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{t('admin.crateWeights.message')}</AppText>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
        {products.map(({ id, name, sizes }, index) => (
          <FormTextField
            key={id}
            {...getFieldProps(form, id, products[index + 1]?.id)}
            {...(getCommonCrateWeight(sizes) === null && {
              placeholder: formatCrateWeights(sizes, formatNumber),
              hint: t('admin.crateWeights.variesBySize'),
            })}
            selectTextOnFocus
            label={name}
            suffix={t('common.kg')}
            keyboardType="decimal-pad"
            className={isSingleColumn ? 'w-full px-1.5' : 'w-1/2 px-1.5'}
          />
        ))}
      </View>
      <DiscardGuard control={form.control} />
    </FormScreen>
  );
};

export default CrateWeightsScreen;
