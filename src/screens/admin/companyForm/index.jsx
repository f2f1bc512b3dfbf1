import { LANGUAGES } from '@kantari/core';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FormScreen, ScreenHeader, SectionHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import DayField from '../../shared/dayField';
import DiscardGuard from '../../shared/discardGuard';
import FormFooter from '../../shared/formFooter';
import FormSelectField from '../../shared/formSelectField';
import FormTextField from '../../shared/formTextField';
import { getFieldProps } from '../../shared/inputProps';
import { useCompanyForm } from './controller';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const CompanyFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useCompanyForm();
  const { field: seasonStart, fieldState } = useController({
    control: form.control,
    name: 'seasonStart',
  });

  return (
    <FormScreen
      padded={false}
      header={<ScreenHeader title={t('admin.company.title')} onBack={navigation.goBack} />}
      footer={
        <FormFooter needsConnection control={form.control} busy={isSubmitting} onPress={submit} />
      }
    >
      <SectionHeader title={t('admin.company.details')} />
      <View className="gap-4 p-5">
        <FormTextField
          {...getFieldProps(form, 'name', 'vat')}
          label={t('admin.company.name')}
          autoCapitalize="words"
        />
        <FormTextField
          {...getFieldProps(form, 'vat', 'taxOffice')}
          label={t('producers.fields.vat')}
          keyboardType="number-pad"
        />
        <FormTextField
          {...getFieldProps(form, 'taxOffice', 'address')}
          label={t('producers.fields.taxOffice')}
          autoCapitalize="words"
        />
        <FormTextField
          {...getFieldProps(form, 'address', 'phone')}
          label={t('producers.fields.address')}
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <FormTextField
          {...getFieldProps(form, 'phone')}
          label={t('producers.fields.phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </View>
      <SectionHeader title={t('admin.company.rules')} />
      <View className="gap-4 p-5">
        <FormSelectField
          control={form.control}
          name="language"
          label={t('admin.company.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        />
        <DayField
          label={t('admin.company.seasonStart')}
          hint={t('admin.company.seasonStartHint')}
          error={fieldState.error?.message}
          value={seasonStart.value}
          onChange={seasonStart.onChange}
        />
        <FormTextField
          {...getFieldProps(form, 'defaultTolerancePct')}
          label={t('admin.company.tolerance')}
          hint={t('admin.company.toleranceHint')}
          suffix="%"
          keyboardType="decimal-pad"
        />
      </View>
      <DiscardGuard control={form.control} />
    </FormScreen>
  );
};

export default CompanyFormScreen;
