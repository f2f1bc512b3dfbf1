import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import Button from '../../buttons/button';
import BottomSheet from '../bottomSheet';

/**
 * Asks before an action. The caller hides it. Other props go to the BottomSheet.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.danger]
 * @param {() => unknown} props.onConfirm
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children]
 * @returns {import('react').ReactNode}
 */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel ?? t('common.confirm')}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
      {...sheetProps}
    >
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
    </BottomSheet>
  );
};

export default ConfirmSheet;
