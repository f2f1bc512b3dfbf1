import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

import './standIns.css';

/**
 * A modal sheet that stands in for a screen of the operating system.
 * @param {{title: string, cancelLabel: string, onCancel: () => void, children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export const Dialog = ({ title, cancelLabel, onCancel, children }) => {
  const dialogRef = useRef(null);

  useEffect(() => dialogRef.current.showModal(), []);

  return createPortal(
    <dialog ref={dialogRef} className="system-dialog" aria-label={title} onCancel={onCancel}>
      <header>
        <h2>{title}</h2>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </header>
      {children}
    </dialog>,
    document.body,
  );
};
