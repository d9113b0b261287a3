import {type Favourite, favouriteNameSchema} from '@journal/core/places/placeSchemas';
import {type FC, useRef, useState} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {NameForm, type NameFormHandle} from '@/components/blocks/NameForm/NameForm';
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
  const form = useRef<NameFormHandle>(null);
  const remove = useAction(async () => {
    if (!await askToConfirm({title: `Delete “${name}”?`, confirmLabel: 'Delete'})) return;
    await favourites.remove(favourite.id);
    onClose();
  });
  const rename = async (to: string): Promise<void> => {
    await favourites.rename(favourite.id, to);
    setName(to);
    setIsRenaming(false);
  };

  // One sheet holds both, because iOS cannot put a modal away while it presents another.
  if (isRenaming) {
    return (
      <Sheet title="Rename favourite" onClose={async () => await form.current?.mayLeave() && setIsRenaming(false)}>
        <NameForm ref={form} label="Name" saveLabel="Save name" schema={favouriteNameSchema} initialName={name} onSave={rename} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Typography className="text-muted">{favourite.address}</Typography>
      <RowGroup isBare>
        {onShowOnMap && <MenuRow label="Show on map" onPress={onShowOnMap} />}
        <MenuRow label="Rename" onPress={() => setIsRenaming(true)} />
        <TextButton label="Delete favourite" disabled={remove.isBusy} onPress={remove.run} className="min-h-50 justify-start" />
      </RowGroup>
      <ErrorText message={remove.failure} />
    </Sheet>
  );
};
