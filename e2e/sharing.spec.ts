import { createIdToken, goOffline, goOnline, selectAccount } from './support/account';
import { expect, test } from './support/fixtures';
import { createInvite, launchSignedIn, openSharedList, submitInviteCode } from './support/premium';

const lists = [{ title: 'New flat', children: [{ title: 'Kitchen', children: ['Paint'] }] }];

/** Returns an owner on Home, and an editor on the level of the list that they have just joined. */
async function launchMembers(createDevice) {
  const owner = await launchSignedIn(await createDevice(), 'Alex', { lists });
  const editor = await launchSignedIn(await createDevice(), 'Mina');
  await submitInviteCode(editor, await createInvite(owner, 'New flat'));
  await expect(editor.getRow('Kitchen')).toBeVisible();
  return { owner, editor };
}

test('a local user signs in, and sharing continues', async ({ device }) => {
  await device.launch({ lists });
  await openSharedList(device, 'New flat');
  await selectAccount(device, createIdToken());

  await device.tapButton('Sign in to share');
  await device.tapButton('Continue with Google');

  await expect(device.getButton('Send invite')).toBeVisible();
  await device.tapButton('Back');
  await expect(device.getRow('Kitchen')).toBeVisible();
});

test('text in quick add is still there after signing in to share', async ({ device }) => {
  await device.launch({ lists });
  await device.openLevel('New flat');
  await device.getTextbox('New task').fill('Balc');
  await device.tapButton('Share list');
  await selectAccount(device, createIdToken());

  await device.tapButton('Sign in to share');
  await device.tapButton('Continue with Google');
  await device.tapButton('Back');

  await device.tapButton('Add task');
  await expect(device.getRow('Balc')).toBeVisible();
});

test('an invite link gives a new user the whole tree', async ({ device, createDevice }) => {
  const owner = await launchSignedIn(await createDevice(), 'Alex', { lists });
  const inviteUrl = `stepwell://join/${await createInvite(owner, 'New flat')}`;
  await device.launch();
  await selectAccount(device, createIdToken('Mina'));
  await expect(device.getHeading('Lists')).toBeVisible();

  await device.page.evaluate((url) => window.stepwell.services.links.receiveUrl(url), inviteUrl);
  await device.tapButton('Join');
  await device.tapButton('Continue with Google');

  await device.openLevel('Kitchen');
  await expect(device.getRow('Paint')).toBeVisible();
});

test('the code of a list that the user is in opens that list', async ({ device }) => {
  await launchSignedIn(device, 'Alex', { lists });

  await submitInviteCode(device, (await createInvite(device, 'New flat')).toLowerCase());

  await expect(device.getRow('Kitchen')).toBeVisible();
});

test('the owner sees a task that an editor adds', async ({ createDevice }) => {
  const { owner, editor } = await launchMembers(createDevice);
  await owner.openLevel('New flat');

  await editor.addTask('Balcony');

  await expect(owner.getRow('Balcony')).toBeVisible();
});

test('a removed member is told, and keeps the task that they added offline', async ({ createDevice }) => {
  const { owner, editor } = await launchMembers(createDevice);
  await goOffline(editor);
  await editor.addTask('Balcony');

  await openSharedList(owner, 'New flat');
  await owner.tapButton('Remove Mina');
  await owner.tapButton('Remove');
  await expect(owner.getText('No code is active. Make one to invite more people.')).toBeVisible();
  await goOnline(editor);

  await editor.tapButton('Got it');
  await expect(editor.getRow('Recovered tasks')).toContainText('Balcony');
  await expect(editor.getRow('New flat')).toBeHidden();
});

test('leaving a list from the Paywall lets the blocked code work without retyping it', async ({
  createDevice,
}) => {
  const { editor } = await launchMembers(createDevice);
  const otherOwner = await launchSignedIn(await createDevice(), 'Jonas', {
    lists: [{ title: 'Trip', children: ['Pack'] }],
  });
  await editor.tapButton('Back');
  await submitInviteCode(editor, await createInvite(otherOwner, 'Trip'));

  await editor.tapButton('Manage “New flat”');
  await editor.tapButton('Leave list');
  await editor.page.getByRole('dialog').getByRole('button', { name: 'Leave list' }).tap();
  await editor.tapButton('Join a shared list');
  await editor.tapButton('Join');

  await expect(editor.getRow('Pack')).toBeVisible();
});
