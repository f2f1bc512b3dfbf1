import { useSelector } from 'react-redux';

import { BottomBar, Button } from '../../../components';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { useTranslation } from '../../../translations';
import FormError from '../formError';

/**
 * The submit button of a form, under the reason why it failed or cannot be used. Other props go to
 * the Button.
 * @param {{control: import('react-hook-form').Control, note?: string, needsConnection?: boolean}} props
 * @returns {import('react').ReactNode}
 */
const FormFooter = ({ control, note, needsConnection = false, ...buttonProps }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isBlocked = needsConnection && !isOnline;

  return (
    <BottomBar note={isBlocked ? t('admin.offlineForm') : note}>
      {!isBlocked && <FormError control={control} />}
      <Button label={t('common.save')} disabled={isBlocked} {...buttonProps} />
    </BottomBar>
  );
};

export default FormFooter;
