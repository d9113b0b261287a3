import type {Byline} from '@journal/core/people/peopleSchemas';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

/** A member's photo and name, which open their profile. */
export const MemberLink: FC<{member: Byline['author']; className?: string}> = ({member, className}) => {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={`Profile of ${member.displayName}`}
      onPress={() => navigation.navigate('Profile', {id: member.id})}
      className={classNames('flex-row items-center justify-start gap-s', className)}
    >
      <Avatar member={member} size={36} />
      <Typography numberOfLines={1} className="shrink font-semibold">{member.displayName}</Typography>
    </Tappable>
  );
};
