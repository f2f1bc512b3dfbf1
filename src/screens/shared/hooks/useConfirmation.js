import { useRef, useState } from 'react';

/**
 * Lets an async handler wait for the answer to a ConfirmSheet. The answer arrives once the sheet
 * has left the screen, because iOS cannot open the share sheet any earlier.
 * @returns {{requestConfirmation: () => Promise<boolean>, sheetProps: object}}
 */
export const useConfirmation = () => {
  const [status, setStatus] = useState('declined');
  const resolveRef = useRef(null);

  const requestConfirmation = () =>
    new Promise((resolve) => {
      resolveRef.current = resolve;
      setStatus('pending');
    });

  return {
    requestConfirmation,
    sheetProps: {
      visible: status === 'pending',
      onConfirm: () => setStatus('confirmed'),
      onClose: () => setStatus('declined'),
      onClosed: () => resolveRef.current?.(status === 'confirmed'),
    },
  };
};
