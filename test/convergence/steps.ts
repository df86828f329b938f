import fc from 'fast-check';

import { getErrorCode } from '@/api/ApiError';
import { PALETTE_KEYS } from '@/domain/types';

import { createEditFromStep, editStepArbitrary } from '../editArbitraries';
import { dropConnection } from '../fakeNetwork';

const STEP_COUNT = 60;

/** A device can act on outdated sharing state, so the server may refuse with one of these. */
const SHARING_ERROR_CODES = ['network', 'not_found', 'shared_list_limit', 'throttled'];

function commitRandomEdit({ scenario, device, edit }, name = edit.name) {
  scenario.recordChanges(device.commitEdit(createEditFromStep({ ...edit, name })));
}

function ignoreSharingError(error) {
  if (!SHARING_ERROR_CODES.includes(getErrorCode(error))) throw error;
}

const ACTIONS = {
  edit: { weight: 10, run: commitRandomEdit },
  createTask: { weight: 4, run: (step) => commitRandomEdit(step, 'createTask') },
  moveTask: { weight: 6, run: (step) => commitRandomEdit(step, 'moveTask') },
  undo: { weight: 2, run: ({ scenario, device }) => scenario.recordChanges(device.lastEdit?.undo() ?? []) },
  changeSettings: {
    weight: 1,
    run: ({ device, choice }) =>
      device.stores.settingsStore
        .getState()
        .updateSettings({ accent: PALETTE_KEYS[choice % PALETTE_KEYS.length] }),
  },
  sync: { weight: 4, run: ({ device }) => device.syncNow() },
  editDuringSync: {
    weight: 2,
    run(step) {
      const editedUrls = new Set();
      return step.device.syncNow((url) => {
        if (!editedUrls.has(url)) commitRandomEdit(step);
        editedUrls.add(url);
      });
    },
  },
  loseResponse: {
    weight: 2,
    run({ device, choice }) {
      const lostUrl = choice % 3 === 0 ? '/sync/pull' : '/sync/push';
      return device.syncNow((url) => url === lostUrl && dropConnection());
    },
  },
  goOffline: { weight: 1, run: ({ device }) => (device.isOnline = false) },
  goOnline: { weight: 3, run: ({ device }) => (device.isOnline = true) },
  killDuringEdit: {
    weight: 1,
    async run({ scenario, device, edit, choice }) {
      let changes;
      await device.killDuring(choice % 5, () => (changes = device.commitEdit(createEditFromStep(edit))));
      // A kill before the first write loses the edit, so only the rows that survived it must reach the server.
      scenario.recordChanges(changes.filter(({ entityId }) => device.tree.getNode(entityId)));
    },
  },
  killDuringSync: {
    weight: 2,
    run: ({ device, choice }) => device.killDuring(choice % 9, () => device.syncNow()),
  },
  joinList: { weight: 2, run: ({ scenario }) => scenario.joinSharedList().catch(ignoreSharingError) },
  // On the member's device this is leaving; on the owner's it is a removal.
  removeMember: {
    weight: 1,
    run: ({ scenario, device }) => scenario.removeMember(device).catch(ignoreSharingError),
  },
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(1000),
  edit: editStepArbitrary,
});

export function generateSteps(seed) {
  return fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
}

export async function runStep(scenario, step) {
  const device = scenario.devices[step.deviceIndex];
  await ACTIONS[step.action].run({ ...step, scenario, device });
  await device.stores.writer.flush();
}
