import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Button, ListRow, SectionHeader } from '../../../components';
import { selectOpenDrafts } from '../../../redux/selectors/drafts';
import { selectHasPermission } from '../../../redux/selectors/session';
import { useFormat, useTranslation } from '../../../translations';
import { openDraft } from '../../shared/openDraft';
import { truncateName } from '../../shared/truncateName';

const describeDraft = (t, formatKg, { product, weighings, totals }) => {
  const progress =
    weighings.length > 0
      ? `${t('common.binCount', { count: weighings.length })} · ${formatKg(totals.netKg)}`
      : t('summary.noBinsYet');
  return product ? `${truncateName(product.name)} · ${progress}` : progress;
};

/** @returns {import('react').ReactNode} The phone's drafts, for a role that can continue them. */
const OpenDrafts = () => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const navigation = useNavigation();
  const canWeigh = useSelector((state) => selectHasPermission(state, 'weigh'));
  const drafts = useSelector(selectOpenDrafts);

  if (!canWeigh || drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('summary.inProgress')} />
      {drafts.map((details) => (
        <ListRow
          key={details.draft.id}
          avatarName={details.producer.name}
          title={details.producer.name}
          detail={describeDraft(t, formatKg, details)}
          trailing={
            <Button
              variant="secondary"
              size="small"
              label={t('common.continue')}
              accessibilityHint={`${details.producer.name}, ${describeDraft(t, formatKg, details)}`}
              onPress={() => openDraft(navigation, details.draft)}
            />
          }
        />
      ))}
    </>
  );
};

export default OpenDrafts;
