import type {LaunchLink} from './launchLink';

const KEY = 'shownPath';

const isReload = (): boolean => (performance.getEntriesByType('navigation') as PerformanceNavigationTiming[])[0]?.type === 'reload';

/** When a screen closes, the address passes through an earlier page's on its way. A reload must not believe it. */
export const launchLink: LaunchLink = {
  read: () => (isReload() && sessionStorage.getItem(KEY)) || location.pathname + location.search,
  keep: (path) => path === null ? sessionStorage.removeItem(KEY) : sessionStorage.setItem(KEY, path),
};
