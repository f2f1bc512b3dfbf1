import { useRef } from 'react';

import MenuRow from '../../lists/menuRow';
import BottomSheet from '../bottomSheet';

/**
 * @typedef {object} SheetAction
 * @property {string} label
 * @property {string} icon
 * @property {string} [detail]
 * @property {boolean} [danger]
 * @property {() => unknown} onPress
 */

/**
 * A menu of actions. The chosen action runs after the sheet has left the screen, so it can open
 * another sheet or the camera. Keep the sheet mounted and hide it with `visible`.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {SheetAction[]} props.actions
 * @param {() => void} props.onClose
 * @returns {import('react').ReactNode}
 */
const ActionSheet = ({ visible, title, actions, onClose }) => {
  const chosenActionRef = useRef(null);

  const chooseAction = (action) => {
    chosenActionRef.current = action;
    onClose();
  };

  const runChosenAction = () => {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  };

  return (
    <BottomSheet
      visible={visible}
      title={title}
      padded={false}
      onClose={onClose}
      onClosed={runChosenAction}
    >
      {actions.map((action) => (
        <MenuRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          detail={action.detail}
          danger={action.danger}
          chevron={false}
          onPress={() => chooseAction(action)}
        />
      ))}
    </BottomSheet>
  );
};

export default ActionSheet;
