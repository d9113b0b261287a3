import type {NewEntry} from '@journal/core/entries/entrySchemas';
import type {Position} from '@journal/core/geo/position';
import {convertRoute} from '@journal/core/savedRoutes/convertRoute';

const WALK_ID = '0d060000-0000-4000-8000-000000000002';
// Hyde Park, London.
const PARK: Position = {lat: 51.5092, lng: -0.1655};
const METRES_PER_DEGREE = {lat: 111_200, lng: 69_200};
const STEPS_PER_KNOB = 14;

type Offset = [eastM: number, northM: number];

/** The outline of a bone: four round knobs, which the straight ways between them join into a shaft. */
function boneOutline(): Offset[] {
  const knob = Array.from({length: STEPS_PER_KNOB + 1}, (_, step): Offset => {
    const angle = Math.PI * (1.03 - 1.33 * step / STEPS_PER_KNOB);
    return [170 + 55 * Math.cos(angle), 44.5 + 55 * Math.sin(angle)];
  });
  const end = [...knob, ...knob.map(([east, north]): Offset => [east, -north]).reverse()];
  return [...end, ...end.map(([east, north]): Offset => [-east, -north])];
}

/** The mascot's one entry. It sets out far enough from the bone for trimming to leave that whole. */
export function mascotWalk(): NewEntry {
  const kennel: Offset = [0, 244];
  const offsets: Offset[] = [kennel, [0, 39], ...boneOutline(), [0, 39], kennel];
  const points = offsets.map(([east, north]) =>
    ({lat: PARK.lat + north / METRES_PER_DEGREE.lat, lng: PARK.lng + east / METRES_PER_DEGREE.lng, segment: 0}));
  const walk = convertRoute(WALK_ID, {id: WALK_ID, name: 'Bone', points}, {type: 'walk', minutes: 24, startedAt: '2026-05-02T08:00:00.000Z'});
  return {...walk, isPublic: true, note: 'I followed my nose round the park. Tap the bone to say hello.'};
}
