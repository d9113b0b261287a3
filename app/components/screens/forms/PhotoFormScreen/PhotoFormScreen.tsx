import {photoFormSchema} from '@journal/core/entries/entryFormSchemas';
import {LIMITS} from '@journal/core/limits';
import type {Photo} from '@journal/core/media/mediaUrl';
import type {FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {EntryForm} from '../EntryForm/EntryForm';
import {useEntryForm} from '../EntryForm/useEntryForm';

export const PhotoFormScreen: FC = () => {
  const {photos: vault} = useAppServices();
  const form = useEntryForm<{photos: Photo[]}>(photoFormSchema, {photos: []});
  const {photos} = form.values;
  const room = LIMITS.photosPerEntry - photos.length;
  const picking = useAction(async () => form.change({photos: [...photos, ...await vault.pick(room)]}));

  return (
    <EntryForm type="photo" form={form} isWaiting={picking.isBusy}>
      <Card>
        {photos.length > 0 && (
          <View className="flex-row flex-wrap gap-s">
            {photos.map((photo, index) => (
              <View key={photo.url}>
                <MediaImage url={photo.url} label={`Photo ${index + 1}`} className="h-100 w-100 rounded-control" />
                <IconButton
                  icon="close"
                  tone="white"
                  label={`Remove photo ${index + 1}`}
                  disabled={picking.isBusy}
                  onPress={() => form.change({photos: photos.filter((each) => each !== photo)})}
                  className="absolute top-0 right-0 rounded-tr-control rounded-bl-control bg-scrim"
                />
              </View>
            ))}
          </View>
        )}
        {room > 0
          ? <TextButton icon="image-plus" label={picking.isBusy ? 'Adding…' : 'Add photos'} disabled={picking.isBusy} onPress={picking.run} />
          : <Typography variant="caption">An entry holds at most {LIMITS.photosPerEntry} photos.</Typography>}
        <ErrorText message={picking.failure ?? form.fieldErrors.photos} />
      </Card>
    </EntryForm>
  );
};
