import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

const MIN_WIDTH_PER_CHARACTER = 16;

/**
 * The steps of a flow, for a ScreenHeader. Where space is short, only the current step is named.
 * @param {object} props
 * @param {string[]} props.steps
 * @param {number} props.currentIndex
 * @returns {import('react').ReactNode}
 */
const StepIndicator = ({ steps, currentIndex }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsAllNames = width / fontScale >= steps.join('').length * MIN_WIDTH_PER_CHARACTER;
  const label = t('common.step', {
    number: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex],
  });

  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-1.5">
      {steps.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View className="h-0.5 flex-1 rounded-full bg-outline" />}
          <View
            className={`h-[26px] w-[26px] items-center justify-center rounded-full ${index > currentIndex ? 'bg-white' : 'bg-text'}`}
          >
            {index < currentIndex ? (
              <Icon name="check" size={16} color="white" />
            ) : (
              <AppText
                variant="caption"
                weight="bold"
                color={index === currentIndex ? 'white' : 'text'}
                allowFontScaling={false}
              >
                {index + 1}
              </AppText>
            )}
          </View>
          {(showsAllNames || index === currentIndex) && (
            <AppText
              variant="detail"
              weight={index === currentIndex ? 'bold' : 'medium'}
              numberOfLines={1}
              className="shrink"
            >
              {name}
            </AppText>
          )}
        </Fragment>
      ))}
    </View>
  );
};

export default StepIndicator;
