import { range } from 'es-toolkit';
import { listPagePath } from '../../../src/storage/pages/pageRepository';
import { addCleanup } from '../../support/cleanup';
import { DedicatedServer } from '../DedicatedServer';
import { Simulation } from './Simulation';

const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const server = new DedicatedServer();

beforeAll(async () => {
  await server.start();
  // Backoff timers never fire, so that only the schedule starts a sync cycle.
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});

afterAll(() => server.remove());

async function listUnreachablePageIds(device) {
  const pageIds = [];
  for (const page of await device.listRecords('page')) {
    const [rootPage] = await listPagePath(device.workspace.database, page.id);
    if (rootPage.parentId !== null) pageIds.push(page.id);
  }
  return pageIds;
}

it.each(range(firstSeed, firstSeed + seedCount))('converges without losing text on seed %i', async seed => {
  const simulation = new Simulation(server, seed);
  addCleanup(() => Promise.all(simulation.devices.map(device => device.workspace.erase())));

  await simulation.runSchedule();

  const { devices, ledger } = simulation;
  const trace = simulation.trace.join(' ');
  const replicas = await Promise.all(devices.map(device => device.readReplica()));
  expect({
    queuedActions: devices.flatMap(device => device.workspace.queue.entries.getState()),
    replicas,
    lostTexts: ledger.listLostTexts(await simulation.findServerTexts()).map(text => `${text} after ${trace}`),
    unreachablePageIds: await listUnreachablePageIds(devices[0]),
  }).toEqual({ queuedActions: [], replicas: devices.map(() => replicas[0]), lostTexts: [], unreachablePageIds: [] });
});
