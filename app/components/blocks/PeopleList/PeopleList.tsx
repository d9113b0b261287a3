import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {findPeopleOptions} from '@/openapi-client/@tanstack/react-query.gen';
import {PersonRow} from './components/PersonRow';

/** The members whose name holds `name`; without one, suggestions. */
export const PeopleList: FC<{name?: string}> = ({name = ''}) => {
  const {data, error, isFetching, isPlaceholderData, refetch} = useQuery({
    ...findPeopleOptions({query: {name}}),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  if (error && !isFetching) return <RetryNotice title="Couldn't load people" error={error} onRetry={refetch} />;
  if (data?.items.length) {
    return <RowGroup title={name ? 'Members' : 'Suggestions'}>{data.items.map((person) => <PersonRow key={person.id} person={person} />)}</RowGroup>;
  }
  if (!data || isPlaceholderData) return <Spinner label="Loading people" />;
  return name
    ? <Notice icon="account-question-outline" title="Nobody has that name" message="Check the spelling, or try a part of it." />
    : <Notice icon="account-check-outline" title="No suggestions for now" message="You follow everyone who has a public entry." />;
};
