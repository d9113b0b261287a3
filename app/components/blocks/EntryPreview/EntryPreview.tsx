import type {EntrySummary} from '@journal/core/entries/entrySchemas';
import type {FC} from 'react';
import {LoggedPreview} from './components/LoggedPreview';
import {OutingPreview} from './components/OutingPreview';

/** What a card shows of an entry, whoever's it is. A tap opens the entry. */
export const EntryPreview: FC<{entry: EntrySummary}> = ({entry}) =>
  'line' in entry ? <OutingPreview entry={entry} /> : <LoggedPreview entry={entry} />;
