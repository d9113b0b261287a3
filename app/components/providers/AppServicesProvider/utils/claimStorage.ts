const forEver = new Promise<never>(() => undefined);

/**
 * Resolves true once this tab alone may open the database. It takes two locks: `turn`, which another tab can steal,
 * and `files`, which goes only with the page. A tab that loses its turn reloads, as nothing else closes the files.
 */
export function claimStorage({steal}: {steal: boolean}): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks.request('journal-turn', steal ? {steal} : {ifAvailable: true}, async (turn) => {
      if (!turn) return resolve(false);
      await navigator.locks.request('journal-files', () => {
        resolve(true);
        // Otherwise a browser that is short of space may clear what has not been uploaded.
        void navigator.storage.persist();
        return forEver;
      });
    }).catch(() => window.location.reload());
  });
}

let atLaunch: Promise<boolean> | undefined;

export const claimStorageAtLaunch = (): Promise<boolean> => atLaunch ??= claimStorage({steal: false});
