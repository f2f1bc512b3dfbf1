import { Pressable, View } from 'react-native';

import { useAsyncPress } from '../../../utils/useAsyncPress';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import AppText from '../../basics/appText';
import Avatar from '../../basics/avatar';
import Icon from '../../basics/icon';
import StatusChip from '../../indicators/statusChip';
import SplitLine from '../../layout/splitLine';

/**
 * The row of a receipt, producer, user or bin. With large system text it has no avatar.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {import('../../../themes').ColorName} [props.titleColor]
 * @param {string} [props.avatarName]
 * @param {import('react').ReactNode} [props.leading]
 * @param {string} [props.value]
 * @param {string} [props.subValue] Ends the line of `detail`.
 * @param {import('react').ReactNode} [props.badge] Ends the line of `title`, in place of `value`.
 * @param {boolean} [props.struck] Strikes the value through, for a void receipt.
 * @param {{ label: string, tone?: string, icon?: string }[]} [props.chips]
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.chevron]
 * @param {boolean} [props.inset] False inside a container that has its own side margin.
 * @param {() => unknown} [props.onPress]
 * @returns {import('react').ReactNode}
 */
const ListRow = ({
  title,
  detail,
  titleColor,
  avatarName,
  leading,
  value,
  subValue,
  badge,
  struck = false,
  chips = [],
  trailing,
  chevron = false,
  inset = true,
  onPress,
  ...containerProps
}) => {
  const { isPending, handlePress } = useAsyncPress(onPress);
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Pressable : View;
  const valueText = value && (
    <AppText variant="value" className={struck ? 'line-through' : ''}>
      {value}
    </AppText>
  );
  const subValueText = subValue && (
    <AppText variant="detail" color="textSecondary">
      {subValue}
    </AppText>
  );

  return (
    <Container
      className={`min-h-14 flex-row items-center gap-3.5 border-b border-divider bg-white ${avatarName ? 'py-3.5' : 'py-2.5'} ${inset ? 'px-5' : ''} ${onPress ? 'active:bg-muted' : ''}`}
      {...(onPress && { role: 'button', 'aria-busy': isPending, onPress: handlePress })}
      {...containerProps}
    >
      {avatarName && !hasLargeText ? <Avatar name={avatarName} /> : leading}
      <View className="flex-1 gap-1">
        <SplitLine centered end={trailing}>
          <View>
            <SplitLine end={badge ?? valueText}>
              <AppText variant="rowTitle" color={titleColor} numberOfLines={3}>
                {title}
              </AppText>
            </SplitLine>
            {detail ? (
              <SplitLine end={subValueText}>
                <AppText variant="detail" color="textSecondary">
                  {detail}
                </AppText>
              </SplitLine>
            ) : null}
          </View>
        </SplitLine>
        {chips.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {chips.map(({ label, tone, icon }) => (
              <StatusChip key={label} label={label} tone={tone} icon={icon} />
            ))}
          </View>
        )}
      </View>
      {chevron && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" color="outline" />
        </View>
      )}
    </Container>
  );
};

export default ListRow;
