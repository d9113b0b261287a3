export const CAPTURE_PATIENCE_MS = 3000;

/** A route image is never worth holding up Save: the path's sketch takes its place. */
export function captureOrGiveUp(capture: () => Promise<string | undefined>): Promise<string | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), CAPTURE_PATIENCE_MS);
    Promise.resolve().then(capture).catch(() => undefined).then((uri) => {
      clearTimeout(timer);
      resolve(uri);
    });
  });
}
