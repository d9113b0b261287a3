import type {Listing} from '@journal/core/mapView/listingOf';
import {type FC, useState} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import type {SelectionActions} from '../../utils/useSelection';
import {ActivityList} from '../ActivityList/ActivityList';

type ActivitySheetProps = {listing: Listing; isShown: boolean; actions: SelectionActions};

/** A sheet would cover the entry that it opens, so it steps aside for the visit and comes back scrolled as it was. */
export const ActivitySheet: FC<ActivitySheetProps> = ({listing, isShown, actions}) => {
  const [leftAtPx, setLeftAtPx] = useState(0);
  const count = listing.outings.length + listing.savedRoutes.length;
  if (!isShown) return null;
  return (
    <Sheet holdsList={count > 0} title={listing.title} onClose={actions.closeList}>
      {count === 0 ? <Notice icon="map-search-outline" title="Nothing starts here" message="Move the map, or use Fit all to see everything." /> : (
        <ActivityList
          listing={listing}
          initialOffsetPx={leftAtPx}
          onOpen={(route, offsetPx) => {
            setLeftAtPx(offsetPx);
            actions.open(route);
          }}
        />
      )}
    </Sheet>
  );
};
