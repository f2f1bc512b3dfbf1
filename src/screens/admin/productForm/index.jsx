import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { FormScreen, ScreenHeader, SectionHeader, SwitchRow } from '../../../components';
import { selectProductsById } from '../../../redux/selectors/products';
import { selectCompany } from '../../../redux/selectors/session';
import { useFormat, useTranslation } from '../../../translations';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import FormTextField from '../../shared/formTextField';
import { getFieldProps } from '../../shared/inputProps';
import { useProductForm } from './controller';
import SizeFields from './SizeFields';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ProductFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const product = useSelector((state) => selectProductsById(state)[route.params?.productId]);
  const { defaultTolerancePct } = useSelector(selectCompany);
  const { form, submit, isSubmitting } = useProductForm(product);
  const { field: active } = useController({ control: form.control, name: 'active' });

  return (
    <FormScreen
      padded={false}
      header={
        <ScreenHeader
          title={product?.name ?? t('admin.product.newTitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <FormFooter needsConnection control={form.control} busy={isSubmitting} onPress={submit} />
      }
    >
      <View className="gap-4 px-5 pb-3 pt-5">
        <FormTextField
          {...getFieldProps(form, 'name', 'tolerancePct')}
          label={t('admin.product.name')}
        />
        <FormTextField
          {...getFieldProps(form, 'tolerancePct', 'accountingCode')}
          label={t('admin.product.tolerance')}
          hint={t('admin.product.toleranceHint', { percent: formatPercent(defaultTolerancePct) })}
          suffix="%"
          keyboardType="decimal-pad"
        />
        <View className="gap-2">
          <FormTextField
            {...getFieldProps(form, 'accountingCode')}
            label={t('producers.fields.accountingCode')}
            hint={t('common.optional')}
            autoCapitalize="none"
          />
          <SwitchRow
            label={t('admin.product.active')}
            detail={t('admin.product.activeHint')}
            value={active.value}
            onChange={active.onChange}
          />
        </View>
      </View>
      <SectionHeader title={t('admin.product.sizes')} />
      <SizeFields form={form} />
      <DiscardGuard control={form.control} />
    </FormScreen>
  );
};

export default ProductFormScreen;
