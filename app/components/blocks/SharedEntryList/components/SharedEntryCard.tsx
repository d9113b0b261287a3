import {type FC, memo} from 'react';
import {AuthorRow} from '@/components/blocks/AuthorRow/AuthorRow';
import {Card} from '@/components/blocks/Card/Card';
import {EntryPreview} from '@/components/blocks/EntryPreview/EntryPreview';
import {ReactionBar} from '@/components/blocks/ReactionBar/ReactionBar';
import type {SharedSummary} from '@/openapi-client/types.gen';

export const SharedEntryCard: FC<{entry: SharedSummary; showsAuthor: boolean}> = memo(function SharedEntryCard({entry, showsAuthor}) {
  return (
    <Card role="article">
      {showsAuthor && <AuthorRow author={entry.author} />}
      <EntryPreview entry={entry} />
      <ReactionBar entryId={entry.id} reactions={entry.reactions} />
    </Card>
  );
});
