import { useController } from 'react-hook-form';

import { TextField } from '../../../components';

/**
 * A TextField that is bound to a form. Other props go to the TextField.
 * @param {{control: import('react-hook-form').Control, name: string}} props
 * @returns {import('react').ReactNode}
 */
const FormTextField = ({ control, name, ...fieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
};

export default FormTextField;
