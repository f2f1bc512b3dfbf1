import { useHasLargeText } from '../../../utils/useHasLargeText';
import { useIsCompact } from '../../../utils/useIsCompact';
import Button from '../../buttons/button';
import Illustration from '../../graphics/illustration';
import StateLayout from '../stateLayout';

/**
 * An illustration, one sentence and the next action, for a list without rows.
 * @param {object} props
 * @param {'crate' | 'producers' | 'search' | 'error' | 'chart' | 'document'} [props.illustration]
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {string} [props.actionIcon]
 * @param {'primary' | 'secondary'} [props.actionVariant]
 * @param {() => unknown} [props.onAction]
 * @returns {import('react').ReactNode}
 */
const EmptyState = ({
  illustration = 'crate',
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant = 'secondary',
  onAction,
}) => {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();

  return (
    <StateLayout
      graphic={!hasLargeText && <Illustration name={illustration} width={isCompact ? 150 : 200} />}
      title={title}
      message={message}
    >
      {actionLabel && onAction ? (
        <Button
          variant={actionVariant}
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          className="max-w-full"
        />
      ) : null}
    </StateLayout>
  );
};

export default EmptyState;
