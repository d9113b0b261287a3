import type {Listing} from '@journal/core/mapView/listingOf';
import {type FC, useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {layOutRows} from '../../utils/layOutRows';
import type {SelectionActions} from '../../utils/useSelection';
import {ActivityList} from '../ActivityList/ActivityList';
import {ActivityRow} from '../ActivityRow/ActivityRow';

type ActivitySheetProps = {listing: Listing; isOfView: boolean; isShown: boolean; actions: SelectionActions};

/** So few rows get a sheet of their own height, which leaves their lit routes in sight. */
const SHORT_LIST = 8;

/** A sheet would cover the entry that it opens, so it steps aside for the visit and comes back scrolled as it was. */
export const ActivitySheet: FC<ActivitySheetProps> = ({listing, isOfView, isShown, actions}) => {
  const {fontScale} = useWindowDimensions();
  const rows = useMemo(() => layOutRows(listing, fontScale), [listing, fontScale]);
  const [leftAtPx, setLeftAtPx] = useState(0);
  const isLong = rows.length > SHORT_LIST;
  if (!isShown) return null;
  return (
    <Sheet holdsList={isLong} title={isOfView ? `${listing.title} in view` : listing.title} onClose={actions.closeList}>
      {isLong ? (
        <ActivityList
          rows={rows}
          initialOffsetPx={leftAtPx}
          onOpen={(route, offsetPx) => {
            setLeftAtPx(offsetPx);
            actions.open(route);
          }}
        />
      ) : (
        <View className="-mx-m">
          {rows.length === 0 && <Notice icon="map-search-outline" title="Nothing starts here" message="Move the map, or use Fit all." />}
          {rows.map((row) => <ActivityRow key={row.content.id} row={row} onOpen={actions.open} />)}
        </View>
      )}
    </Sheet>
  );
};
