import type {Byline} from '@journal/core/people/peopleSchemas';
import type {FC} from 'react';
import {MemberLink} from '@/components/blocks/MemberLink/MemberLink';

/** The first row of a card that shows another member's entry. */
export const AuthorRow: FC<{author: Byline['author']}> = ({author}) => <MemberLink member={author} className="-mt-xs border-b border-line pb-s" />;
