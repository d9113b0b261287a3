import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import type {GpsSummary, RoutePoint} from '@journal/core/entries/entrySchemas';
import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {randomUUID} from 'expo-crypto';
import {type FC, useState} from 'react';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {useAppServices} from '@/hooks/useAppServices';
import {useHistory} from '@/hooks/useHistory';
import {RouteNameSheet} from '../RouteNameSheet/RouteNameSheet';

/** A row for the member's own entry; once the route is saved it leads to the list. */
export const SaveAsRoute: FC<{entry: GpsSummary; points: RoutePoint[]}> = ({entry, points}) => {
  const {logbook} = useAppServices();
  const navigation = useNavigation();
  const [id, setId] = useState<string>();
  const [isNaming, setIsNaming] = useState(false);
  const saved = useHistory().savedRoutes.find((route) => route.id === id);

  const open = (): void => {
    setId(randomUUID());
    setIsNaming(true);
  };
  return (
    <>
      {saved
        ? <MenuRow label="Saved as a route" value={saved.name} onPress={() => navigation.navigate('SavedRoutes')} />
        : <MenuRow label="Save as route" onPress={open} />}
      {isNaming && id && (
        <RouteNameSheet
          title="Save as route"
          initialName={`${ENTRY_KINDS[entry.type].label}, ${format(entry.startedAt, 'd MMM yyyy')}`}
          onSave={(name) => logbook.saveRoute({id, name, points})}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
};
