import type {Dice} from '@journal/core/testing/Dice';
import {sampleGymSession, sampleWalk} from '../sampleEntries';
import type {TestDevice} from '../TestDevice';
import type {Ledger} from './Ledger';

export const POINT_COUNT = 6;

/** One save, edit or deletion of an entry or a saved route. It may never finish, as the device can be killed meanwhile. */
export async function actAsMember(device: TestDevice, dice: Dice, ledger: Ledger, text: string) {
  const {logbook, photos, history} = device.services;
  const shown = [...history.view.entries, ...history.view.savedRoutes];
  const target = shown.length > 0 && dice.chance(0.55) ? dice.pick(shown) : null;
  const isRoute = target ? 'name' in target : dice.chance(0.15);
  const id = target?.id ?? dice.uuid();
  const record = (kind, work) => ledger.record(id, {kind, device, text}, work);

  if (target && dice.chance(0.35)) return record('delete', isRoute ? logbook.deleteRoute(id) : logbook.deleteEntry(id));
  if (target) return record('edit', isRoute ? logbook.renameRoute(id, text) : logbook.editEntry(id, {note: text}));
  if (isRoute) return record('save', logbook.saveRoute({id, name: text, points: sampleWalk({}, POINT_COUNT).points}));
  if (dice.chance(0.3)) return record('save', logbook.saveEntry(sampleGymSession(dice.pick(['Squat', 'squat', 'Row']), {id, note: text})));
  const routeImageUrl = dice.chance(0.25) ? (await photos.keep('file:///capture')).url : undefined;
  return record('save', logbook.saveEntry(sampleWalk({id, note: text, routeImageUrl}, POINT_COUNT)));
}
