import type {GpsSummary} from '@journal/core/entries/entrySchemas';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {EntryHeading} from '@/components/blocks/EntryHeading/EntryHeading';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {OutingFigures} from '@/components/blocks/OutingFigures/OutingFigures';
import {RouteSketch} from '@/components/blocks/RouteSketch/RouteSketch';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';

export const OutingPreview: FC<{entry: GpsSummary}> = ({entry}) => {
  const navigation = useNavigation();
  const sketch = <RouteSketch type={entry.type} line={entry.line} />;
  return (
    <Tappable onPress={() => navigation.navigate('Entry', {id: entry.id})} className="gap-s">
      <EntryHeading entry={entry} />
      <OutingFigures outing={entry} />
      {entry.note !== '' && <Typography numberOfLines={3}>{entry.note}</Typography>}
      {entry.line.length > 0 && (
        <View className="aspect-[16/10] w-full overflow-hidden rounded-control bg-page">
          {entry.routeImageUrl ? <MediaImage url={entry.routeImageUrl} label="Route image" fallback={sketch} className="h-full w-full" /> : sketch}
        </View>
      )}
    </Tappable>
  );
};
