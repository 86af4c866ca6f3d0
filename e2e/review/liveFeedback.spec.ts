import { join, share } from '../../server/test/review/reviewing';
import { createProject, saveVersion } from '../../server/test/support/projects';
import { until } from '../../server/test/support/until';
import { desktop, expect, test } from '../support/test';
import { button, enter, thread } from './reviewPage';

async function reviewed(server, editor) {
  const { project, version } = await createProject(editor, { color: 'gray' });
  const link = await share(editor, version);
  const rin = await join(server, link);
  return { project, version, link, rin, feedback: `${server.url}/app/projects/${project.id}/feedback` };
}

test('comments come, change and go one by one, and the list is not loaded again', async ({
  page,
  server,
  editor,
}) => {
  const { project, version, link, rin, feedback } = await reviewed(server, editor);
  const other = await reviewed(server, editor);
  // The test plays the socket, so that it knows which events the page has had, and that no reconnection is one.
  const events = await server.socket({ token: editor.token });
  const sockets = [];
  await page.routeWebSocket('**/socket', (socket) => {
    socket.onMessage(() => socket.send(JSON.stringify({ type: 'pong' })));
    sockets.push(socket);
  });
  await page.goto(feedback);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await until(() => sockets.length > 0);
  events.messages.length = 0;
  const relay = setInterval(() => {
    for (const message of events.messages.splice(0)) sockets.at(-1).send(JSON.stringify(message));
  }, 10);
  const asked = [];
  page.on('request', (request) => asked.push(`${request.method()} ${new URL(request.url()).pathname}`));

  try {
    await other.rin.say('elsewhere');
    await expect(page.getByText(/elsewhere/)).toBeVisible();
    const { id } = await rin.say('brihgter');
    await expect(thread(page, 'brihgter')).toContainText('New');
    await until(async () => (await editor.get(`/projects/${project.id}`)).unreadCount === 0);
    await rin.patch(`${link.path}/comments/${id}`, { text: 'brighter' });
    await thread(page, 'brighter').getByText('brighter').click();
    await button(page, 'Reply').click();
    await page.getByRole('textbox', { name: 'Reply' }).fill('Will do');
    await button(page, 'Send').click();
    await expect(thread(page, 'brighter').getByText('Will do')).toHaveCount(1);
    await page.getByRole('checkbox').click();
    await until(async () => (await editor.get(`/comments/${id}`)).resolved);
    const passing = await rin.say('never mind');
    await expect(thread(page, 'never mind')).toBeVisible();
    await rin.delete(`${link.path}/comments/${passing.id}`);
    await expect(page.getByTestId('thread')).toHaveCount(1);
    await expect(page.getByRole('checkbox')).toBeChecked();

    expect(asked).not.toContain(`GET /versions/${version.id}/comments`);
    expect(asked).not.toContain(`GET /comments/${(await other.rin.read())[0].id}`);
    await saveVersion(editor, version);
    await expect(thread(page, 'brighter')).toContainText('Done in v2');
  } finally {
    clearInterval(relay);
    events.close();
  }
});

test('a comment that is written while the list is on its way is not lost', async ({
  page,
  server,
  editor,
}) => {
  const { rin, feedback } = await reviewed(server, editor);
  const held = [];
  let holding = true;
  await page.route('**/versions/*/comments?*', async (route) => {
    const response = await route.fetch();
    const answer = () => route.fulfill({ response }).catch(() => undefined);
    if (holding) held.push(answer);
    else await answer();
  });
  const connected = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await page.goto(feedback);
  await connected;
  await until(() => held.length > 0);
  await page.getByRole('textbox', { name: 'Team note' }).waitFor();
  await Promise.all([page.waitForResponse('**/comments/*?versionId=*'), rin.say('brighter here')]);
  holding = false;
  for (const answer of held) await answer();
  await expect(thread(page, 'brighter here')).toBeVisible();
});

test('a reply that was never begun does not turn the next note into one that reviewers see', async ({
  page,
  server,
  editor,
}) => {
  const { rin, feedback } = await reviewed(server, editor);
  await rin.say('brighter here');
  await rin.say('louder', { timeMs: 1000 });
  await page.goto(feedback);
  async function startReply() {
    await page.getByText('brighter here', { exact: true }).click();
    await button(page, 'Reply').click();
    await expect(page.getByRole('textbox', { name: 'Reply' })).toBeVisible();
  }
  for (const leave of [() => page.getByText('louder', { exact: true }).click(), () => page.reload()]) {
    await startReply();
    await leave();
    await expect(page.getByRole('textbox', { name: 'Team note' })).toBeVisible();
  }
  await startReply();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Will');
  await page.getByText('louder', { exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Will');
});

test('a team-only reply stays so when Reply is pressed again, here or in another thread', async ({
  page,
  server,
  editor,
}) => {
  const { rin, feedback } = await reviewed(server, editor);
  await rin.say('brighter here');
  await rin.say('louder', { timeMs: 1000 });
  await page.goto(feedback);
  await page.getByText('brighter here', { exact: true }).click();
  await button(page, 'Reply').click();
  await page.getByText('Team only, hidden from Rin').click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Bill this extra');
  await button(page, 'Reply').click();
  await page.getByText('louder', { exact: true }).click();
  await button(page, 'Reply').click();
  await page.keyboard.press('Enter');
  await expect(thread(page, 'louder')).toContainText('Bill this extra');
  expect((await rin.read()).map(({ text }) => text)).toEqual(['brighter here', 'louder']);
});

test("another reviewer's comment reaches the Review page over its socket alone", async ({
  server,
  editor,
  openPage,
}) => {
  const { link, rin } = await reviewed(server, editor);
  await rin.say('from before');
  const aoi = await openPage(desktop);
  let isFollowing = false;
  aoi.on('websocket', (socket) =>
    socket.once('framesent', ({ payload }) => {
      if (JSON.parse(payload).reviewerToken) socket.once('framereceived', () => (isFollowing = true));
    }),
  );
  await enter(aoi, link.url, 'Aoi');
  await expect(thread(aoi, 'from before')).toBeVisible();
  await until(() => isFollowing);

  await aoi.route(/\/comments\?/, () => undefined);
  await rin.say('brighter here');
  await expect(thread(aoi, 'brighter here')).toBeVisible();
});
