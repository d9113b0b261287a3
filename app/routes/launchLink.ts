export type LaunchLink = {
  /** The path that the app should open at. */
  read: () => string | null;
  /** Says which path a reload should lead to, or with null that the address bar knows. */
  keep: (path: string | null) => void;
};

/** On a phone, React Navigation reads the link that opened the app by itself. */
export const launchLink: LaunchLink = {read: () => null, keep: () => undefined};
