import { Pressable } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * @param {{title: string, isComplete: boolean, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
const StepRow = ({ title, isComplete, onPress }) => {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={isComplete ? t('admin.setup.completedStep', { title }) : title}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-1 active:bg-sectionHeader"
    >
      {isComplete ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="circle-outline" color="outline" />
      )}
      <AppText
        weight={isComplete ? 'medium' : 'semibold'}
        color={isComplete ? 'textSecondary' : 'text'}
        className="flex-1"
      >
        {title}
      </AppText>
      <Icon name="chevron-right" color="outline" />
    </Pressable>
  );
};

export default StepRow;
