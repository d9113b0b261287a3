import type {FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';

/** The member's photo with their name badge. A choice is saved at once. */
export const PortraitPicker: FC = () => {
  const {membership, photos} = useAppServices();
  const account = useAccount();
  const choose = useAction(async () => {
    const [photo] = await photos.pick();
    if (photo) await membership.edit({photoUrl: photo.url});
  });
  const remove = useAction(() => membership.edit({photoUrl: null}));

  return (
    <View className="items-center gap-xs pt-s">
      <Avatar member={account} size={160} />
      <View testID="name-badge" className="-mt-l max-w-full rounded-full border-3 border-card bg-ink px-m py-xs">
        <Typography numberOfLines={2} variant="heading" className="text-center text-card">{account.displayName}</Typography>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-l">
        <TextButton icon="camera-outline" label={account.photoUrl ? 'Change photo' : 'Choose a photo'} onPress={choose.run} />
        {account.photoUrl !== null && <TextButton label="Remove" spokenLabel="Remove photo" onPress={remove.run} />}
      </View>
      <ErrorText message={choose.failure ?? remove.failure} />
    </View>
  );
};
