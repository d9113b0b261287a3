import type {Person} from '@journal/core/people/peopleSchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {MemberLink} from '@/components/blocks/MemberLink/MemberLink';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useFollowToggle} from '@/hooks/useFollowToggle';
import {classNames} from '@/utils/classNames';

export const PersonRow: FC<{person: Person}> = ({person}) => {
  const toggle = useFollowToggle(person);
  const label = person.isFollowed ? 'Unfollow' : 'Follow';
  return (
    <View className="py-xs">
      <View className="flex-row items-center gap-s">
        <MemberLink member={person} className="flex-1" />
        <TextButton
          label={label}
          spokenLabel={`${label} ${person.displayName}`}
          onPress={toggle.run}
          className={classNames(toggle.isBusy && 'opacity-50')}
        />
      </View>
      <ErrorText message={toggle.failure} />
    </View>
  );
};
