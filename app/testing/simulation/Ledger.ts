import assert from 'node:assert/strict';
import type {TestDevice} from '../TestDevice';

/** An act is confirmed once the app has said that it is done. One cut short by a kill may have happened or not. */
type Act = {kind: 'save' | 'edit' | 'delete'; device: TestDevice; text?: string; isConfirmed: boolean};

const textOf = (record) => record.note ?? record.name;

/** What the member did to each entry and saved route, and so what must be true of it. */
export class Ledger {
  private readonly acts = new Map<string, Act[]>();

  record(id: string, act: Omit<Act, 'isConfirmed'>, work: Promise<unknown>) {
    const recorded = {...act, isConfirmed: false};
    this.acts.set(id, [...this.acts.get(id) ?? [], recorded]);
    return work.then(() => recorded.isConfirmed = true);
  }

  /** Holds at every moment, on every complete history that a device shows. `seen` is what it has shown since its launch. */
  checkShown(device: TestDevice, records: {id: string}[], seen: Set<string>) {
    const ids = new Set(records.map(({id}) => id));
    assert.equal(ids.size, records.length, 'a record is shown twice');
    for (const [id, acts] of this.acts) {
      const didHere = (kind) => acts.some((act) => act.kind === kind && act.device === device && act.isConfirmed);
      const mayBeDeleted = acts.some(({kind}) => kind === 'delete');
      if (didHere('delete')) assert(!ids.has(id), `${id} is shown after it was deleted here`);
      if (didHere('save') && !mayBeDeleted) assert(ids.has(id), `${id} is missing where it was saved`);
      if (seen.has(id) && !mayBeDeleted) assert(ids.has(id), `${id} flickered out`);
      if (ids.has(id)) seen.add(id);
    }
  }

  /** Holds for the server once everything has synced. */
  checkFinal(records: {id: string}[]) {
    const byId = new Map(records.map((record) => [record.id, record]));
    assert.equal(byId.size, records.length, 'a record is stored twice');
    for (const id of byId.keys()) assert(this.acts.has(id), `${id} was never saved`);
    for (const [id, acts] of this.acts) {
      const did = (kind) => acts.some((act) => act.kind === kind && act.isConfirmed);
      if (did('delete')) assert(!byId.has(id), `${id} was resurrected`);
      if (did('save') && !acts.some(({kind}) => kind === 'delete')) assert(byId.has(id), `${id} was lost`);
      if (byId.has(id)) assert(this.possibleTexts(acts).includes(textOf(byId.get(id))), `${id} lost an edit`);
    }
  }

  private possibleTexts(acts: Act[]) {
    const isOverwritten = (act: Act, index: number) => acts.slice(index + 1)
      .some((later) => later.kind === 'edit' && later.isConfirmed && (act.kind === 'save' || later.device === act.device));
    return acts.filter((act, index) => !isOverwritten(act, index)).map(({text}) => text);
  }
}
