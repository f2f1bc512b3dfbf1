import { VAT_STATUSES } from '@kantari/core';
import { View } from 'react-native';

import { SectionHeader } from '../../../components';
import { useTranslation } from '../../../translations';
import FormSelectField from '../../shared/formSelectField';
import FormTextField from '../../shared/formTextField';
import { EMAIL_INPUT_PROPS, getFieldProps } from '../../shared/inputProps';
import VatField from './VatField';

/**
 * @param {{form: import('react-hook-form').UseFormReturn}} props Other props go to the VatField.
 * @returns {import('react').ReactNode}
 */
const ProducerFields = ({ form, ...vatFieldProps }) => {
  const { t } = useTranslation();

  // Autofill would offer the operator's own details.
  const getProps = (name, nextName) => ({
    ...getFieldProps(form, name, nextName),
    label: t(`producers.fields.${name}`),
    autoComplete: 'off',
  });

  return (
    <>
      <SectionHeader title={t('producers.requiredFields')} />
      <View className="gap-4 p-5">
        <FormTextField {...getProps('name', 'vat')} autoCapitalize="words" />
        <VatField {...getProps('vat')} {...vatFieldProps} />
        <FormSelectField
          control={form.control}
          name="vatStatus"
          label={t('producers.fields.vatStatus')}
          hint={t('producers.vatStatusHint')}
          options={VAT_STATUSES.map((value) => ({
            value,
            label: t(`common.vatStatuses.${value}`),
          }))}
        />
      </View>
      <SectionHeader title={t('producers.optionalFields')} />
      <View className="gap-4 p-5">
        <FormTextField
          {...getProps('email', 'phone')}
          {...EMAIL_INPUT_PROPS}
          hint={t('producers.emailHint')}
        />
        <FormTextField {...getProps('phone', 'plate')} keyboardType="phone-pad" />
        <FormTextField {...getProps('plate', 'taxOffice')} autoCapitalize="characters" />
        <FormTextField {...getProps('taxOffice', 'address')} autoCapitalize="words" />
        <FormTextField {...getProps('address', 'accountingCode')} autoCapitalize="words" />
        <FormTextField {...getProps('accountingCode')} autoCapitalize="none" />
      </View>
    </>
  );
};

export default ProducerFields;
