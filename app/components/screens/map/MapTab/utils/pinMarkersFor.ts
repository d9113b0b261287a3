import {spokenPinLabel} from '@journal/core/clustering/pinText';
import type {Pin} from '@journal/core/clustering/pinTypes';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDay} from '@journal/core/format/formatInstant';
import type {Chosen} from '@journal/core/mapView/choice';
import type {MapContent} from '@journal/core/mapView/mapContent';
import type {Units} from '@journal/core/members/memberSchemas';
import type {MapMarker} from '@/components/blocks/MapSurface/types/MapMarker';

/** Gives the pins' markers. Each is made once, as most pins outlast a camera change and their labels are slow to word. */
export function pinMarkersFor(outings: MapContent['outings'], chosen: Chosen | null, units: Units): (pins: readonly Pin[]) => MapMarker[] {
  const made = new Map<string, MapMarker>();
  const make = (pin: Pin): MapMarker => {
    const {id, lat, lng, count, typeCounts} = pin;
    const isChosen = chosen?.ids.has(id) ?? false;
    if (count > 1) return {id, position: {lat, lng}, label: spokenPinLabel(pin), face: {count, typeCounts, isChosen}};
    const {type, startedAt, distanceM} = outings.get(id)!;
    const {label, icon, color} = ENTRY_KINDS[type];
    return {id, position: {lat, lng}, label: `${label}, ${formatDay(startedAt)}, ${formatDistance(distanceM, units)}`, face: {icon, color}};
  };
  return (pins) => {
    // By the day too, for a label may say "Today".
    const day = new Date().getDate();
    return pins.map((pin) => {
      const key = `${pin.id} ${pin.count} ${day}`;
      return made.get(key) ?? made.set(key, make(pin)).get(key)!;
    });
  };
}
