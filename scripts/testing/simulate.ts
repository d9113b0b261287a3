// npm run simulate [runs] [first seed]
import {startTestServer} from '@journal/server/testing/startTestServer';
import {Simulation} from '@/testing/simulation/Simulation';

const [runs = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![runs, firstSeed].every((value) => Number.isInteger(value) && value > 0)) throw new Error('Usage: npm run simulate [runs] [first seed]');

const server = await startTestServer();
const events: Record<string, number> = {};
let failures = 0;
for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
  await new Simulation(server.app, seed, (event) => events[event] = (events[event] ?? 0) + 1).run().catch((error) => {
    failures++;
    console.error(`Seed ${seed} failed: ${error.message}`);
  });
  if (seed % 100 === 0) console.log(`seed ${seed}`);
}
await server.stop();
console.log(`${runs} runs, ${failures} failed`, events);
process.exit(failures > 0 ? 1 : 0);
