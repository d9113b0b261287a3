import type {GpsSummary, RoutePoint, Tag} from '@journal/core/entries/entrySchemas';
import {decodeLine} from '@journal/core/lines/decodeLine';
import {splitAtPauses} from '@journal/core/tracking/splitAtPauses';
import {type FC, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {MediaImage} from '@/components/blocks/MediaImage/MediaImage';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {OutingFigures} from '@/components/blocks/OutingFigures/OutingFigures';
import {PathMap} from '@/components/blocks/PathMap/PathMap';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';

type OutingDetailProps = {
  outing: GpsSummary;
  /** Until it loads, or if trimming left none of its points, the simplified line stands in. */
  track?: {points: RoutePoint[]; tags: Tag[]};
};

export const OutingDetail: FC<OutingDetailProps> = ({outing, track}) => {
  const [openTag, setOpenTag] = useState<Tag | null>(null);
  const points = track?.points;
  const segments = useMemo(() => points?.length ? splitAtPauses(points) : decodeLine(outing.line), [points, outing.line]);

  return (
    <>
      <OutingFigures outing={outing} />
      {segments.length > 0 && (
        <View className="h-360 overflow-hidden rounded-control">
          <PathMap isStill kind={outing.type} segments={segments} tags={track?.tags} onTagPress={setOpenTag} />
        </View>
      )}
      {track && track.tags.length > 0 && (
        // Tags can share a spot, and a phone's screen reader cannot reach map pins.
        <RowGroup isBare>
          {track.tags.map((tag) => (
            <MenuRow key={tag.id} label={tag.label} leading={<Icon name="tag" size={20} tone="muted" />} onPress={() => setOpenTag(tag)} />
          ))}
        </RowGroup>
      )}
      {openTag && (
        <Sheet title={openTag.label} onClose={() => setOpenTag(null)}>
          {openTag.photoUrl && <MediaImage url={openTag.photoUrl} label={openTag.label} contentFit="contain" className="h-320 w-full" />}
          <Typography variant="caption">Tagged at {openTag.lat.toFixed(5)}, {openTag.lng.toFixed(5)}</Typography>
        </Sheet>
      )}
    </>
  );
};
