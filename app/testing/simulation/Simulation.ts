import assert from 'node:assert/strict';
import {setImmediate as tick} from 'node:timers/promises';
import type {FastifyInstance} from 'fastify';
import {Dice} from '@journal/core/testing/Dice';
import {TestDevice} from '../TestDevice';
import {actAsMember, POINT_COUNT} from './actAsMember';
import {Ledger} from './Ledger';
import {MISHAPS, Network} from './Network';

const STEPS = 200;

const recordsOf = ({entries, savedRoutes}) => [...entries, ...savedRoutes];
const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** One member on two devices, and the real server. `run` throws if anything is lost, duplicated or resurrected. */
export class Simulation {
  private readonly dice: Dice;
  private readonly network: Network;
  private readonly ledger = new Ledger();
  private readonly devices = [new TestDevice('http://server.test'), new TestDevice('http://server.test')];
  private readonly dead = new Set<TestDevice>();
  private readonly credentials;
  private readonly faults: unknown[] = [];

  constructor(server: FastifyInstance, seed: number, private readonly tally: (event: string) => void = () => {}) {
    this.dice = new Dice(seed);
    this.network = new Network(server);
    this.credentials = {email: `seed-${seed}@example.com`, password: 'correct horse'};
  }

  async run() {
    const {token} = await this.askServer('POST', '/api/auth/register', {'content-type': 'application/json'}, JSON.stringify(this.credentials));
    try {
      for (const device of this.devices) device.transport = this.network.transport;
      await this.recover();
      for (let step = 0; step < STEPS; step++) await this.step(step);
      await this.recover();
      await this.checkOutcome({authorization: `Bearer ${token}`});
    } finally {
      for (const device of this.devices) {
        device.kill();
        device.database.discard();
      }
      for (const flight of this.network.flights) flight.reject(new Error('The run is over'));
    }
  }

  private async step(step: number) {
    const {dice, network} = this;
    const device = dice.pick(this.devices);
    if (network.flights.length > 0 && dice.chance(0.75)) {
      const mishap = dice.chance(0.1) ? dice.pick(MISHAPS) : undefined;
      if (mishap) this.tally(mishap);
      await network.move(dice.pick(network.flights), mishap);
    } else if (this.dead.has(device)) {
      await this.launch(device);
    } else if (!device.secret && dice.chance(0.5)) {
      device.services.membership.signIn(this.credentials).catch(() => {});
    } else if (dice.chance(0.12)) {
      this.killAfter(device, Math.floor(dice.between(0, 12)));
    } else if (dice.chance(device.isOnline ? 0.08 : 0.3)) {
      if (device.isOnline) this.tally('offline');
      device.setOnline(!device.isOnline);
    } else if (dice.chance(0.2)) {
      void device.services.sync();
    } else {
      this.tally('change');
      actAsMember(device, dice, this.ledger, `step ${step}`).catch((error) => this.faults.push(error));
    }
    await this.letDevicesRun();
  }

  /** Counted in SQL statements, so that kills also land inside transactions. */
  private killAfter(device: TestDevice, statements: number) {
    const kill = () => {
      this.tally('kill');
      this.dead.add(device);
      device.kill();
    };
    if (statements === 0) kill();
    else device.database.beforeStatement = () => --statements === 0 && kill();
  }

  private async launch(device: TestDevice) {
    this.dead.delete(device);
    device.database.beforeStatement = () => {};
    const {store, history} = (await device.launch()).services;
    const seen = new Set<string>();
    store.sub(history.viewAtom, () => {
      try {
        if (history.view.isComplete) this.ledger.checkShown(device, recordsOf(history.view), seen);
      } catch (error) {
        this.faults.push(error);
      }
    });
  }

  private async letDevicesRun() {
    await tick();
    await tick();
    if (this.faults.length > 0) throw this.faults[0];
  }

  private async landAll() {
    for (await this.letDevicesRun(); this.network.flights[0]; await this.letDevicesRun()) await this.network.move(this.network.flights[0]);
  }

  /** The faults end, and the member does no more than open the app and sign in when asked. */
  private async recover() {
    for (const device of this.devices) {
      device.database.beforeStatement = () => {};
      device.setOnline(true);
      if (!device.services || this.dead.has(device)) await this.launch(device);
    }
    for (const device of [...this.devices, ...this.devices]) {
      void device.services.sync();
      await this.landAll();
      if (!device.secret) device.services.membership.signIn(this.credentials).catch((error) => this.faults.push(error));
      await this.landAll();
    }
  }

  private async checkOutcome(headers) {
    const {items, savedRoutes} = await this.askServer('GET', '/api/routes?page=1', headers);
    this.ledger.checkFinal([...items, ...savedRoutes]);
    for (const {id, routeImageUrl} of items.filter(({type}) => type === 'walk')) {
      assert.equal((await this.askServer('GET', `/api/entries/${id}`, headers)).points.length, POINT_COUNT);
      if (routeImageUrl) assert.equal((await this.network.serve({method: 'GET', url: routeImageUrl, headers, body: undefined})).status, 200);
    }
    for (const device of this.devices) {
      assert.deepEqual(JSON.parse(JSON.stringify(byId(recordsOf(device.services.history.view)))), byId([...items, ...savedRoutes]));
      assert.equal(device.database.count('pending_changes'), 0);
    }
  }

  private async askServer(method, url, headers, body?) {
    const {status, text} = await this.network.serve({method, url, headers, body});
    assert(status < 300, `${method} ${url} answered ${status}: ${text}`);
    return JSON.parse(text);
  }
}
