import { View } from 'react-native';

import { FieldMessage, FieldRow } from '../../../components';
import { useTranslation } from '../../../translations';
import DayField from '../dayField';

/** @typedef {{from?: string | null, to?: string | null}} DayRange Both days are inclusive. */

/**
 * @param {DayRange} range
 * @returns {boolean}
 */
export const isRangeInverted = ({ from, to }) => Boolean(from && to) && from > to;

/**
 * @param {{range: DayRange, onChange: (changes: DayRange) => void}} props
 * @returns {import('react').ReactNode}
 */
const DayRangeFields = ({ range, onChange }) => {
  const { t } = useTranslation();

  return (
    <View>
      <FieldRow>
        {['from', 'to'].map((name) => (
          <DayField
            key={name}
            label={t(`history.${name}`)}
            value={range[name] ?? null}
            placeholder={t('history.anyDate')}
            onChange={(day) => onChange({ [name]: day })}
          />
        ))}
      </FieldRow>
      {isRangeInverted(range) && <FieldMessage error={t('history.invertedRange')} />}
    </View>
  );
};

export default DayRangeFields;
