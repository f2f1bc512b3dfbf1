import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState, FloatingButton, Notice, Screen, ScreenHeader } from '../../../components';
import { selectProducts } from '../../../redux/selectors/products';
import { useTranslation } from '../../../translations';
import { usePullToSync } from '../../shared/hooks/usePullToSync';
import { selectAreCrateWeightsConfirmed } from '../shared/crateWeights';
import { renderCountedSection } from '../shared/renderCountedSection';
import ProductRow from './ProductRow';

const renderProduct = ({ item }) => <ProductRow product={item} />;

/**
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ProductsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const products = useSelector(selectProducts);
  const areCrateWeightsConfirmed = useSelector(selectAreCrateWeightsConfirmed);
  const refreshProps = usePullToSync();
  const sections = [
    { title: t('admin.products.active'), data: products.filter(({ active }) => active) },
    { title: t('admin.products.inactive'), data: products.filter(({ active }) => !active) },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('admin.products.title')} onBack={navigation.goBack} />
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        renderItem={renderProduct}
        renderSectionHeader={renderCountedSection}
        contentContainerStyle={{ flexGrow: 1 }}
        {...refreshProps}
        ListHeaderComponent={
          areCrateWeightsConfirmed ? null : (
            <Notice
              tone="warning"
              message={t('admin.crateWeights.prompt')}
              actionLabel={t('admin.crateWeights.review')}
              onAction={() => navigation.navigate('CrateWeights')}
              className="m-5"
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            title={t('admin.products.emptyTitle')}
            message={t('admin.products.emptyMessage')}
          />
        }
        ListFooterComponent={<View className="h-32" />}
      />
      <FloatingButton
        label={t('admin.products.add')}
        onPress={() => navigation.navigate('ProductForm')}
      />
    </Screen>
  );
};

export default ProductsScreen;
