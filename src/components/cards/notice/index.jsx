import { View } from 'react-native';

import { tones } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';
import Button from '../../buttons/button';
import IconButton from '../../buttons/iconButton';

/**
 * A message within a screen, with an optional action.
 * @param {object} props
 * @param {string} [props.message]
 * @param {string} [props.title]
 * @param {import('../../../themes').Tone} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.actionLabel]
 * @param {() => unknown} [props.onAction]
 * @param {() => unknown} [props.onDismiss]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const Notice = ({
  message,
  title,
  tone = 'info',
  icon = tones[tone].icon,
  actionLabel,
  onAction,
  onDismiss,
  className = '',
}) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { color, surfaceClassName } = tones[tone];

  return (
    <View
      className={`flex-row items-start gap-3 rounded-md px-4 py-3 ${surfaceClassName} ${className}`}
    >
      {!hasLargeText && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="gap-0.5 pt-px"
        >
          {title ? (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="detail" color={color}>
              {message}
            </AppText>
          ) : null}
        </View>
        {actionLabel ? (
          <Button
            variant="link"
            label={actionLabel}
            onPress={onAction}
            className="-mb-2 self-start"
          />
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton
          icon="close"
          label={t('common.close')}
          color={color}
          onPress={onDismiss}
          className="-my-3 -mr-4"
        />
      ) : null}
    </View>
  );
};

export default Notice;
