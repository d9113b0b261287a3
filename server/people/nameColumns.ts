import {foldText} from '@journal/core/input/foldText';

/** Spread wherever a member's name may be written. The database cannot fold it alike everywhere: its rules depend on its locale. */
export const nameColumns = (displayName?: string): {displayName?: string; searchName?: string} =>
  ({displayName, searchName: displayName && foldText(displayName)});
