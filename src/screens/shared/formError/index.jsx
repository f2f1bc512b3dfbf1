import { useFormState } from 'react-hook-form';

import { Notice } from '../../../components';

/**
 * Shows why the last submission failed, when no single field was the cause.
 * @param {{control: import('react-hook-form').Control}} props
 * @returns {import('react').ReactNode}
 */
const FormError = ({ control }) => {
  const { errors } = useFormState({ control });

  return errors.root ? <Notice tone="danger" message={errors.root.message} /> : null;
};

export default FormError;
