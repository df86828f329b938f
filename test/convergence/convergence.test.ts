import {
  expectDeviceToEqualPull,
  expectNoCycleOrOrphan,
  expectNoLeakedList,
  expectNoLostRow,
  pullAllRows,
} from './invariants';
import { Scenario } from './Scenario';
import { setUpServer } from './setUpServer';
import { syncDevices } from './SimulatedDevice';
import { generateSteps, runStep } from './steps';

// CONVERGENCE_SEEDS is one seed or a range, such as 1-1000.
const [firstSeed, lastSeed = firstSeed] = (process.env.CONVERGENCE_SEEDS ?? '1-6').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

const server = setUpServer('convergence');

test.each(seeds)('three devices of two users converge without a loss or a leak: seed %i', async (seed) => {
  const scenario = await Scenario.start(server.apiUrl, seed);

  for (const step of generateSteps(seed)) await runStep(scenario, step);
  await syncDevices(...scenario.devices);

  const ownerPage = await pullAllRows(scenario.ownerDevice);
  const memberPage = await pullAllRows(scenario.memberDevice);
  for (const device of scenario.devices) {
    await expectDeviceToEqualPull(device, device === scenario.memberDevice ? memberPage : ownerPage);
  }
  expectNoCycleOrOrphan(ownerPage);
  expectNoCycleOrOrphan(memberPage);
  expectNoLostRow(scenario, [ownerPage, memberPage]);
  expectNoLeakedList(scenario, [ownerPage, memberPage]);
});
