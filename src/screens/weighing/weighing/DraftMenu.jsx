import { useState } from 'react';

import { ActionSheet, ConfirmSheet, IconButton } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';

const ICONS_BY_STEP = {
  producer: 'account-outline',
  product: 'basket-outline',
  transport: 'truck-outline',
};

/**
 * The header button with the draft's less frequent actions.
 * @param {object} props
 * @param {import('../../../redux/selectors/drafts').DraftDetails} props.details
 * @param {ReturnType<import('./controller').useWeighingActions>} props.actions
 * @returns {import('react').ReactNode}
 */
const DraftMenu = ({ details: { weighings, totals }, actions }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const [visibleSheetName, setVisibleSheetName] = useState(null);
  const closeSheet = () => setVisibleSheetName(null);

  const menuActions = [
    {
      label: t('weighing.addWithoutPhoto'),
      icon: 'camera-off-outline',
      onPress: actions.addBinWithoutPhoto,
    },
    ...Object.entries(ICONS_BY_STEP).map(([step, icon]) => ({
      label: t(`weighing.edit.${step}`),
      icon,
      onPress: () => actions.editStep(step),
    })),
    {
      label: t('weighing.anotherTruck'),
      detail: t('weighing.anotherTruckDetail'),
      icon: 'swap-horizontal',
      onPress: actions.startAnotherReceipt,
    },
    {
      label: t('weighing.deleteDraft'),
      icon: 'trash-can-outline',
      danger: true,
      onPress: () => setVisibleSheetName('delete'),
    },
  ];

  const confirmDeletion = () => {
    closeSheet();
    return actions.deleteDraft();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setVisibleSheetName('menu')}
      />
      <ActionSheet
        visible={visibleSheetName === 'menu'}
        title={t('common.statuses.draft')}
        actions={menuActions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        danger
        visible={visibleSheetName === 'delete'}
        title={t('weighing.deleteDraftTitle')}
        message={t('weighing.deleteDraftMessage', {
          count: weighings.length,
          weight: formatKg(totals.netKg),
        })}
        confirmLabel={t('weighing.deleteDraft')}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
};

export default DraftMenu;
