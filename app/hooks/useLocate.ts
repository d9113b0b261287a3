import type {Position} from '@journal/core/geo/position';
import {useAction} from './useAction';
import {useAppServices} from './useAppServices';

export const NOT_LOCATED = "Couldn't find you. Check that location is on and allowed";

/** An action that needs the member's position first, and may prompt for it. */
export function useLocate(onLocated: (position: Position) => unknown): ReturnType<typeof useAction<[]>> {
  const {locator} = useAppServices();
  return useAction(async () => {
    const position = await locator.currentPosition();
    if (!position) throw new Error(NOT_LOCATED);
    await onLocated(position);
  });
}
