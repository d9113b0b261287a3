import type {Person} from '@journal/core/people/peopleSchemas';
import type {FC} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useFollowToggle} from '@/hooks/useFollowToggle';
import {classNames} from '@/utils/classNames';

export const FollowControl: FC<{person: Person}> = ({person}) => {
  const {run, isBusy, failure} = useFollowToggle(person);
  return (
    <>
      {person.isFollowed
        ? <TextButton label="Unfollow" onPress={run} className={classNames('min-h-48 rounded-control border border-line', isBusy && 'opacity-50')} />
        : <FilledButton label="Follow" isBusy={isBusy} onPress={run} />}
      <ErrorText message={failure} />
    </>
  );
};
