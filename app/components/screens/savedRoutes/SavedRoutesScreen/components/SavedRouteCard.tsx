import {formatDistance} from '@journal/core/format/formatDistance';
import type {HistoryRoute} from '@journal/core/history/historyView';
import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {RouteSketch} from '@/components/blocks/RouteSketch/RouteSketch';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {RouteNameSheet} from '@/components/screens/savedRoutes/RouteNameSheet/RouteNameSheet';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useUnits} from '@/hooks/useUnits';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

export const SavedRouteCard: FC<{route: HistoryRoute}> = ({route: {id, name, line, distanceM, sync}}) => {
  const {logbook} = useAppServices();
  const navigation = useNavigation();
  const units = useUnits();
  const [isRenaming, setIsRenaming] = useState(false);
  const remove = useAction(async () => {
    const question = {title: `Delete “${name}”?`, message: 'Entries made from it stay.', confirmLabel: 'Delete'};
    if (await askToConfirm(question)) await logbook.deleteRoute(id);
  });

  return (
    <Card className="pb-xs">
      <View className="flex-row items-center gap-m">
        <View className="h-72 w-72 overflow-hidden rounded-control bg-page"><RouteSketch type="saved" line={line} /></View>
        <View className="flex-1 gap-2">
          <Typography role="heading" variant="heading">{name}</Typography>
          <Typography>{formatDistance(distanceM, units)}</Typography>
        </View>
      </View>
      <SyncStatus sync={sync} />
      <ErrorText message={remove.failure} />
      <View className="flex-row items-center border-t border-line pt-xs">
        <TextButton
          label="Convert to an activity"
          spokenLabel={`Convert ${name} to an activity`}
          onPress={() => navigation.navigate('ConvertRoute', {routeId: id})}
          className="flex-1 justify-start"
        />
        <IconButton icon="pencil-outline" tone="muted" label={`Rename ${name}`} onPress={() => setIsRenaming(true)} />
        <IconButton icon="trash-can-outline" tone="muted" label={`Delete ${name}`} onPress={remove.run} />
      </View>
      {isRenaming && (
        <RouteNameSheet title="Rename route" initialName={name} onSave={(to) => logbook.renameRoute(id, to)} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
};
