import {groupByMonth} from '@journal/core/mapView/groupByMonth';
import type {Listing} from '@journal/core/mapView/listingOf';
import type {MapOuting} from '@journal/core/mapView/mapOutings';
import type {SavedRoute} from '@journal/core/savedRoutes/savedRouteSchemas';

type Heading = {id: string; count: number};

export type ListRow = {content: Heading | MapOuting | SavedRoute; index: number; offset: number; length: number};

const HEADING_PX = 32;
const ROW_PX = 56;

/** Every row's place is known beforehand, so the list opens and jumps at once however long it is. */
export function layOutRows({outings, savedRoutes}: Listing, fontScale: number): ListRow[] {
  const rows: ListRow[] = [];
  let offset = 0;
  const add = (content: ListRow['content'], heightPx: number): void => {
    const length = Math.ceil(heightPx * Math.max(1, fontScale));
    rows.push({content, index: rows.length, offset, length});
    offset += length;
  };
  for (const {title, entries} of [{title: 'Saved routes', entries: savedRoutes}, ...groupByMonth(outings)]) {
    if (entries.length > 0) add({id: title, count: entries.length}, HEADING_PX);
    for (const entry of entries) add(entry, ROW_PX);
  }
  return rows;
}
