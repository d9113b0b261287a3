import {useEffect} from 'react';

/** Escape, unless a sheet is open: that takes the key for itself. */
export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  useEffect(() => {
    if (!isActive) return;
    const listener = ({key}: KeyboardEvent): void => {
      if (key === 'Escape' && !document.querySelector('[aria-modal]')) onDismiss();
    };
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isActive, onDismiss]);
}
