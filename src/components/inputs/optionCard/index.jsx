import { Pressable } from 'react-native';

import Icon from '../../basics/icon';
import RowText from '../../lists/rowText';

/**
 * One option of a single choice that needs an icon or an explanation.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {string} [props.icon]
 * @param {boolean} props.selected
 * @param {() => void} props.onPress
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const OptionCard = ({ title, detail, icon, selected, onPress, className = '' }) => (
  <Pressable
    role="radio"
    aria-checked={selected}
    onPress={() => onPress()}
    className={`min-h-16 flex-row items-center gap-3 rounded-md active:opacity-70 ${selected ? 'border-2 border-text bg-card px-3 py-2' : 'border border-outline bg-white px-[13px] py-[9px]'} ${className}`}
  >
    {icon ? <Icon name={icon} size={26} /> : null}
    <RowText title={title} detail={detail} titleVariant="label" />
  </Pressable>
);

export default OptionCard;
