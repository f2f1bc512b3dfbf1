import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { FloatingButton } from '../../../../components';
import { selectHasPermission } from '../../../../redux/selectors/session';
import { useTranslation } from '../../../../translations';

/** @returns {import('react').ReactNode} Nothing for a role that cannot weigh. */
const NewReceiptButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWeigh = useSelector((state) => selectHasPermission(state, 'weigh'));

  if (!canWeigh) return null;
  return (
    <FloatingButton
      aboveTabBar
      label={t('weighing.newReceipt')}
      onPress={() => navigation.navigate('NewReceipt')}
    />
  );
};

export default NewReceiptButton;
