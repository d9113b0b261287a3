import type {EntrySummary} from '@journal/core/entries/entrySchemas';
import type {ComponentProps, FC} from 'react';
import {EntryHeading} from '@/components/blocks/EntryHeading/EntryHeading';
import {LoggedDetails} from '@/components/blocks/LoggedDetails/LoggedDetails';
import {OutingDetail} from './OutingDetail';

export const EntryDetail: FC<{entry: EntrySummary} & Pick<ComponentProps<typeof OutingDetail>, 'track'>> = ({entry, track}) => (
  <>
    <EntryHeading entry={entry} />
    {'line' in entry ? <OutingDetail outing={entry} track={track} /> : <LoggedDetails entry={entry} isOpen />}
  </>
);
