import type {LineFinder} from './types/LineFinder';
import {findInWorker} from './utils/findInWorker';

let spare: LineFinder | undefined;

/** A worker starts only while the page is free, which it is not when a map opens. Metro bundles one when it sees this very form. */
export const prepareLineFinder = (): LineFinder => spare ??= findInWorker(new Worker(new URL('./utils/lineWorker', window.location.href)));

export function startLineFinder(): LineFinder {
  const finder = prepareLineFinder();
  spare = undefined;
  return finder;
}
