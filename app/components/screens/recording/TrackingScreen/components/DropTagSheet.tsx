import type {Position} from '@journal/core/geo/position';
import {LIMITS} from '@journal/core/limits';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

export const DropTagSheet: FC<{place: Position; onClose: () => void}> = ({place, onClose}) => {
  const {photos, recorder} = useAppServices();
  const [label, setLabel] = useState('');
  const [photoUrl, setPhotoUrl] = useState<string>();
  const isBlank = !label.trim() && !photoUrl;
  useLeaveGuard(!isBlank);

  const pick = useAction(async () => setPhotoUrl((await photos.pick())[0]?.url));
  const add = useAction(async () => {
    await recorder.addTag({lat: place.lat, lng: place.lng, label, photoUrl});
    onClose();
  });
  const leave = async (): Promise<void> => {
    if (isBlank || await askToConfirm({title: 'Discard this tag?', confirmLabel: 'Discard', cancelLabel: 'Keep editing'})) onClose();
  };

  return (
    <Sheet title="Drop a tag" onClose={leave}>
      <TextField
        isStacked
        autoFocus
        label="Label"
        value={label}
        onChangeText={setLabel}
        maxLength={LIMITS.tagLabelLength}
        returnKeyType="done"
        onEnter={add.run}
        error={add.fieldErrors.label}
      />
      {photoUrl ? (
        <View className="flex-row items-center gap-m">
          <MediaImage url={photoUrl} label="The tag’s photo" aspectRatio={1} className="w-80 rounded-control" />
          <TextButton label="Remove photo" onPress={() => setPhotoUrl(undefined)} />
        </View>
      ) : <TextButton label="Add photo" icon="camera-outline" disabled={pick.isBusy} onPress={pick.run} className="self-start" />}
      <ErrorText message={pick.failure ?? add.failure} />
      <FilledButton label="Add tag" isBusy={add.isBusy} disabled={pick.isBusy} onPress={add.run} />
    </Sheet>
  );
};
