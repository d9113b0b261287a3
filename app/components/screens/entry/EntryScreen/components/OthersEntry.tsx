import {formatDistance} from '@journal/core/format/formatDistance';
import {HIDDEN_RADIUS_M} from '@journal/core/people/hiddenZones';
import {useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {AuthorRow} from '@/components/blocks/AuthorRow/AuthorRow';
import {Card} from '@/components/blocks/Card/Card';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {ReactionBar} from '@/components/blocks/ReactionBar/ReactionBar';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useUnits} from '@/hooks/useUnits';
import {getEntryOptions} from '@/openapi-client/@tanstack/react-query.gen';
import {isMissing} from '@/utils/ApiGateway/isMissing';
import {EntryDetail} from './EntryDetail';

/** An entry that is not in the member's history: someone else's, unless that history has yet to load. */
export const OthersEntry: FC<{id: string}> = ({id}) => {
  const {data: entry, error, isPending, refetch} = useQuery({...getEntryOptions({path: {id}}), staleTime: Infinity, gcTime: 0});
  const trimming = `Anything within ${formatDistance(HIDDEN_RADIUS_M, useUnits())} of the start or end is hidden.`;
  if (isPending) return <Spinner label="Loading the entry" />;
  if (error && !isMissing(error)) return <RetryNotice title="Couldn't load this entry" error={error} onRetry={refetch} />;
  if (!entry || !('author' in entry)) {
    return (
      <HistoryGap>
        <Notice icon="eye-off-outline" title="This entry is not available" message="It is private, or it has been deleted." />
      </HistoryGap>
    );
  }
  return (
    <Card>
      <AuthorRow author={entry.author} />
      <EntryDetail entry={entry} track={'points' in entry ? entry : undefined} />
      {'line' in entry && <Typography variant="caption">{entry.line.length ? trimming : `No route to show. ${trimming}`}</Typography>}
      {entry.note !== '' && <Typography className="overflow-hidden">{entry.note}</Typography>}
      <ReactionBar entryId={id} reactions={entry.reactions} />
    </Card>
  );
};
