import { useState } from 'react';

import { ActionSheet, IconButton } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * The actions that the bottom bar has no room for.
 * @param {{title: string, actions: import('./controller').Actions, isJustIssued: boolean}} props
 * @returns {import('react').ReactNode}
 */
const ActionMenu = ({ title, actions, isJustIssued }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { review, correct, resend, anotherProduct } = actions;
  const menuActions = [
    ...(isJustIssued ? [review, correct, resend] : [anotherProduct]),
    actions.void && { ...actions.void, detail: t('receipt.void.purpose'), danger: true },
  ].filter(Boolean);

  if (menuActions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        title={title}
        actions={menuActions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
};

export default ActionMenu;
