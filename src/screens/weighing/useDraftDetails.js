import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectDraftDetails } from '../../redux/selectors/drafts';

/**
 * Selects a draft. A screen stays mounted while the write that removes its draft or entry is
 * pending and during its closing transition, so the last usable details are kept.
 * @param {string | undefined} draftId
 * @param {(draft: import('../../redux/draftModel').Draft) => boolean} [isUsable]
 * @returns {import('../../redux/selectors/drafts').DraftDetails | null}
 */
export const useDraftDetails = (draftId, isUsable = () => true) => {
  const details = useSelector((state) => selectDraftDetails(state, draftId));
  const [lastDetails, setLastDetails] = useState(details);
  if (!details || !isUsable(details.draft)) return lastDetails;
  if (details !== lastDetails) setLastDetails(details);
  return details;
};
