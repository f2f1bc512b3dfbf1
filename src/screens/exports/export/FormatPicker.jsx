import { View } from 'react-native';

import { AppText, OptionCard } from '../../../components';
import { EXPORT_FORMATS } from '../../../exports';
import { useTranslation } from '../../../translations';
import { useHasLargeText } from '../../../utils/useHasLargeText';

const ICONS_BY_FORMAT = {
  xlsx: 'file-excel-outline',
  csv: 'file-delimited-outline',
  xml: 'xml',
  json: 'code-json',
};

/**
 * @param {{value: string, onChange: (format: string) => void}} props
 * @returns {import('react').ReactNode}
 */
const FormatPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <View className="gap-3">
      <AppText variant="label">{t('exports.format')}</AppText>
      <View role="radiogroup" aria-label={t('exports.format')} className="flex-row flex-wrap gap-2">
        {EXPORT_FORMATS.map((format) => (
          <OptionCard
            key={format}
            icon={ICONS_BY_FORMAT[format]}
            title={format.toUpperCase()}
            detail={t(`exports.formats.${format}`)}
            selected={format === value}
            onPress={() => onChange(format)}
            className={hasLargeText ? 'w-full' : 'grow basis-2/5'}
          />
        ))}
      </View>
    </View>
  );
};

export default FormatPicker;
