import { randomUUID } from 'node:crypto';

import { createList } from '@/domain/edits';

import { SimulatedDevice, syncDevices } from './SimulatedDevice';

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const MAX_SIGN_IN_WRITE_COUNT = 16;

const LOCAL_LIST = {
  title: 'Local list',
  children: [{ title: 'Parent', children: [{ title: 'Child' }] }, { title: 'Sibling' }],
};

/** Returns a generator of ids that are new to the database, and that sort the same way in every run. */
function createIdGenerator() {
  const prefix = randomUUID().slice(0, -6);
  let idCount = 0;
  return () => prefix + String(idCount++).padStart(6, '0');
}

/** Two devices of a list's owner and one of its member, with a record of what the users did. */
export class Scenario {
  createdIds = new Set();
  deletedIds = new Set();
  /** For each pull: its user, the lists that it named, and the list that the user had joined at that time. */
  pulls = [];
  isMember = false;

  /** Each device starts with one local list and signs in. The app is killed during one of the sign-ins. */
  static async start(apiUrl, seed) {
    const scenario = new Scenario();
    const createId = createIdGenerator();
    const ownerToken = `test-owner-${randomUUID()}`;
    scenario.devices = [];

    for (const [index, idToken] of [ownerToken, ownerToken, `test-member-${randomUUID()}`].entries()) {
      const clockOffsetMs = CLOCK_OFFSETS_MS[(seed + index) % CLOCK_OFFSETS_MS.length];
      const device = await SimulatedDevice.start({ apiUrl, idToken, clockOffsetMs, createId });
      device.onPullResponse = (page) => scenario.recordPull(device, page);
      device.commitEdit((context) => createList(context, LOCAL_LIST));
      await device.stores.writer.flush();
      if (index === 0) await device.killDuring(seed % MAX_SIGN_IN_WRITE_COUNT, () => device.signIn());
      expect(await device.signIn()).toBe('signedIn');

      const { tasks } = device.tree.getAllRows();
      expect(tasks).toHaveLength(3);
      tasks.forEach(({ id }) => scenario.createdIds.add(id));
      scenario.devices.push(device);
    }

    [scenario.ownerDevice, , scenario.memberDevice] = scenario.devices;
    [scenario.sharedListId] = scenario.ownerDevice.tree.getListIds();
    await syncDevices(scenario.devices[0], scenario.devices[1]);
    await scenario.joinSharedList();
    await syncDevices(scenario.memberDevice);
    return scenario;
  }

  recordChanges(changes) {
    for (const { op, entityId } of changes)
      (op === 'delete' ? this.deletedIds : this.createdIds).add(entityId);
  }

  recordPull({ userId }, { lists, tasks, memberships }) {
    const listIds = [...lists.map(({ id }) => id), ...[...tasks, ...memberships].map(({ listId }) => listId)];
    this.pulls.push({ userId, listIds, joinedListId: this.isMember ? this.sharedListId : null });
  }

  async joinSharedList() {
    if (this.isMember) return;
    const { code } = await this.ownerDevice.stores.api.post(`/lists/${this.sharedListId}/invites`);
    await this.memberDevice.stores.api.post('/invites/join', { code });
    this.isMember = true;
  }

  async removeMember(requestingDevice) {
    const url = `/lists/${this.sharedListId}/members/${this.memberDevice.userId}`;
    // Online, a refusal means that deleting the list has already ended the membership.
    if (requestingDevice.isOnline) this.isMember = false;
    await requestingDevice.stores.api.delete(url);
  }
}
