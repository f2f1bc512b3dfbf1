import { useSelector } from 'react-redux';

import { FormScreen, MenuRow, Notice, ScreenHeader } from '../../../components';
import { selectCompany } from '../../../redux/selectors/session';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { useTranslation } from '../../../translations';
import { selectAreCrateWeightsConfirmed } from '../shared/crateWeights';

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const AdminSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const company = useSelector(selectCompany);
  const isOnline = useSelector(selectIsOnline);
  const areCrateWeightsConfirmed = useSelector(selectAreCrateWeightsConfirmed);
  const unconfirmedChip = { label: t('admin.crateWeights.unconfirmed'), tone: 'warning' };

  return (
    <FormScreen
      padded={false}
      header={
        <ScreenHeader title={t('admin.title')} subtitle={company.name} onBack={navigation.goBack} />
      }
    >
      <MenuRow
        icon="domain"
        title={t('admin.company.title')}
        detail={t('admin.company.summary')}
        onPress={() => navigation.navigate('CompanyForm')}
      />
      <MenuRow
        icon="food-apple-outline"
        title={t('admin.products.title')}
        detail={t('admin.products.summary')}
        onPress={() => navigation.navigate('Products')}
      />
      <MenuRow
        icon="weight-kilogram"
        title={t('admin.crateWeights.title')}
        detail={t('admin.crateWeights.summary')}
        chips={areCrateWeightsConfirmed ? [] : [unconfirmedChip]}
        onPress={() => navigation.navigate('CrateWeights')}
      />
      <MenuRow
        icon="account-key-outline"
        title={t('admin.users.title')}
        detail={t('admin.users.summary')}
        onPress={() => navigation.navigate('Users')}
      />
      <MenuRow
        icon="file-import-outline"
        title={t('producerImport.title')}
        detail={t('producerImport.summary')}
        onPress={() => navigation.navigate('ProducerImport')}
      />
      {!isOnline && (
        <Notice
          icon="wifi-off"
          title={t('admin.offlineTitle')}
          message={t('admin.offlineSettings')}
          className="m-5"
        />
      )}
    </FormScreen>
  );
};

export default AdminSettingsScreen;
