import { View } from 'react-native';

import AppText from '../../basics/appText';
import TextScaleLimit from '../../basics/textScaleLimit';

/**
 * The band that starts a group of rows.
 * @param {object} props
 * @param {string} props.title
 * @param {string | number} [props.value]
 * @returns {import('react').ReactNode}
 */
const SectionHeader = ({ title, value }) => (
  <TextScaleLimit>
    <View className="min-h-[37px] flex-row items-center gap-3 bg-sectionHeader px-5 py-2">
      <AppText role="heading" variant="detail" weight="semibold" className="flex-1">
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="detail" weight="semibold" tabular>
          {value}
        </AppText>
      )}
    </View>
  </TextScaleLimit>
);

export default SectionHeader;
