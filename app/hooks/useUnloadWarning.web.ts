import {useEffect} from 'react';

/** Has the browser ask before a reload, closing the tab, or a Back that leaves the app. */
export function useUnloadWarning(shouldWarn: boolean): void {
  useEffect(() => {
    if (!shouldWarn) return;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [shouldWarn]);
}
