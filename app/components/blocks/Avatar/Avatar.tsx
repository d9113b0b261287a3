import {initialOf} from '@journal/core/format/initialOf';
import type {Account} from '@journal/core/members/memberSchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {Typography} from '@/components/blocks/Typography/Typography';

type AvatarProps = {member: Pick<Account, 'displayName' | 'photoUrl'>; size?: number};

/** Decoration: the name or control beside it carries the label. */
export const Avatar: FC<AvatarProps> = ({member: {displayName, photoUrl}, size = 40}) => {
  const initial = initialOf(displayName);
  const letter = (
    <View className="grow items-center justify-center bg-line">
      {initial
        ? <Typography allowFontScaling={false} className="font-semibold" style={{fontSize: Math.round(size * 0.44)}}>{initial}</Typography>
        : <Icon name="account" size={Math.round(size * 0.6)} />}
    </View>
  );
  return (
    <View aria-hidden className="overflow-hidden rounded-full" style={{width: size, height: size}}>
      {photoUrl ? <MediaImage url={photoUrl} label={`Photo of ${displayName}`} fallback={letter} className="grow" /> : letter}
    </View>
  );
};
