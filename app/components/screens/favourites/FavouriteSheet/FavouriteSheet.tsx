import {type Favourite, favouriteNameSchema} from '@journal/core/places/placeSchemas';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {NameSheet} from '@/components/blocks/NameSheet/NameSheet';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

type FavouriteSheetProps = {favourite: Favourite; onShowOnMap?: () => void; onClose: () => void};

export const FavouriteSheet: FC<FavouriteSheetProps> = ({favourite, onShowOnMap, onClose}) => {
  const {favourites} = useAppServices();
  const [name, setName] = useState(favourite.name);
  const [isRenaming, setIsRenaming] = useState(false);
  const remove = useAction(async () => {
    if (!await askToConfirm({title: `Delete “${name}”?`, confirmLabel: 'Delete'})) return;
    await favourites.remove(favourite.id);
    onClose();
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <Typography className="text-muted">{favourite.address}</Typography>
      <View>
        <RowGroup isBare>
          {onShowOnMap && <MenuRow label="Show on map" onPress={onShowOnMap} />}
          <MenuRow label="Rename" onPress={() => setIsRenaming(true)} />
          <TextButton label="Delete favourite" disabled={remove.isBusy} onPress={remove.run} className="min-h-50 justify-start" />
        </RowGroup>
        <ErrorText message={remove.failure} />
      </View>
      {/* Inside this sheet, because iOS cannot put one modal away while it presents another. */}
      {isRenaming && (
        <NameSheet
          title="Rename favourite"
          label="Name"
          saveLabel="Save name"
          schema={favouriteNameSchema}
          initialName={name}
          onSave={(to) => favourites.rename(favourite.id, to).then(() => setName(to))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Sheet>
  );
};
