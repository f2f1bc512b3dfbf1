import { companyInputSchema, formatDecimalInput } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { selectCompany } from '../../../redux/selectors/session';
import { saveCompany } from '../../../redux/thunks/admin';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

const toInputs = (company, language) => ({
  name: company.name,
  vat: company.vat,
  taxOffice: company.taxOffice,
  address: company.address,
  phone: company.phone ?? '',
  language: company.language,
  seasonStart: company.seasonStart,
  defaultTolerancePct: formatDecimalInput(company.defaultTolerancePct, language),
});

/** @returns {{form: import('react-hook-form').UseFormReturn, submit: () => Promise<void>, isSubmitting: boolean}} */
export const useCompanyForm = () => {
  const { t, language } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const company = useSelector(selectCompany);
  const form = useSchemaForm(companyInputSchema.shape, toInputs(company, language));

  const submitCompany = async (input) => {
    await dispatch(saveCompany(input));
    showToast(t('admin.company.saved'));
    navigation.goBack();
  };

  return { form, ...useFormSubmit(form, submitCompany) };
};
