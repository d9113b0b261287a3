import {startTestServer} from '@journal/server/testing/startTestServer';
import {afterAll, test} from 'vitest';
import {Simulation} from '@/testing/simulation/Simulation';

const server = await startTestServer();

afterAll(() => server.stop());

test.each(Array.from({length: 36}, (_, index) => index + 1))(
  'two devices lose, duplicate and resurrect nothing (seed %i)',
  (seed) => new Simulation(server.app, seed).run(),
);
