import { useController } from 'react-hook-form';

import { SelectField } from '../../../components';

/**
 * A SelectField that is bound to a form. Other props go to the SelectField.
 * @param {{control: import('react-hook-form').Control, name: string, onChange?: (value: string) => void}} props
 * @returns {import('react').ReactNode}
 */
const FormSelectField = ({ control, name, onChange, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });

  const handleChange = (value) => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <SelectField
      value={field.value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormSelectField;
