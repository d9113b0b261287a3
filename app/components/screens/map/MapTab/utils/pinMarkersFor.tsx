import {spokenPinLabel} from '@journal/core/clustering/pinText';
import type {Pin} from '@journal/core/clustering/pinTypes';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDay} from '@journal/core/format/formatInstant';
import type {Chosen} from '@journal/core/mapView/choice';
import type {MapContent} from '@journal/core/mapView/mapContent';
import type {Units} from '@journal/core/members/memberSchemas';
import {ClusterPin} from '@/components/blocks/ClusterPin/ClusterPin';
import {KindPin} from '@/components/blocks/KindPin/KindPin';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';

/** Gives a pin's marker. Each is made once, as most pins outlast a camera change and their labels are slow to word. */
export function pinMarkersFor(outings: MapContent['outings'], chosen: Chosen | null, units: Units): (pin: Pin) => MapMarker {
  const made = new Map<string, MapMarker>();
  const make = (pin: Pin): MapMarker => {
    const {id, lat, lng, count, typeCounts} = pin;
    if (count === 1) {
      const {type, startedAt, distanceM} = outings.get(id)!;
      const label = `${ENTRY_KINDS[type].label}, ${formatDay(startedAt)}, ${formatDistance(distanceM, units)}`;
      return {id, position: {lat, lng}, label, faceKey: type, face: <KindPin type={type} />};
    }
    const isChosen = chosen?.ids.has(id) ?? false;
    const label = spokenPinLabel(pin);
    const face = <ClusterPin count={count} typeCounts={typeCounts} isChosen={isChosen} />;
    return {id, position: {lat, lng}, label, faceKey: `${label} ${isChosen}`, face};
  };
  return (pin) => {
    // By the day too, for a label may say "Today".
    const key = `${pin.id} ${pin.count} ${new Date().getDate()}`;
    return made.get(key) ?? made.set(key, make(pin)).get(key)!;
  };
}
