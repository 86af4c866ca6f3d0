import { beforeAll, expect, test } from 'vitest';
import { addressOf, refusalOf } from '../approvals/support';
import { tokenOf } from '../support/loop';
import { aText, createProject, saveVersion } from '../support/projects';
import { until } from '../support/until';
import { useServer } from '../support/useServer';
import { memberStage, teammate } from './team';

const server = useServer({ ALLOWED_SIGN_UPS: 'example.com' });
let owner;
beforeAll(async () => {
  owner = await server.signIn();
});

async function newProject() {
  const made = await createProject(owner, { seconds: 1 });
  return { ...made, path: `/projects/${made.project.id}` };
}
const roles = async (client, path) =>
  (await client.get(`${path}/team`)).members.map(({ userId, role }) => [userId, role]);

test('an invited address signs up and joins, unless the invitation was withdrawn', async () => {
  const { project, version, path } = await newProject();
  const [email, dropped] = [addressOf('new'), addressOf('dropped')];
  await owner.post(`${path}/invitations`, { email: ` ${email.toUpperCase()} ` });
  const { invitations } = await owner.post(`${path}/invitations`, { email: dropped });
  await owner.delete(`${path}/invitations/${invitations.find((one) => one.email === dropped).id}`);
  const mail = await until(async () => (await server.mailsTo(email))[0]);
  expect(mail.text).toContain(`${server.url}/app`);

  const member = await server.signIn(email);
  const [{ id }] = (await member.get('/account/invitations')).items;
  expect(await member.post(`/account/invitations/${id}/accept`)).toEqual({ projectId: project.id });
  expect((await member.get('/projects')).items).toMatchObject([{ id: project.id, role: 'member' }]);
  expect((await saveVersion(member, version, { texts: [aText()] })).number).toBe(2);
  expect((await member.call('DELETE', path)).status).toBe(403);
  expect((await owner.get(`${path}/team`)).invitations).toEqual([]);
  expect((await (await server.signIn(dropped)).get('/account/invitations')).items).toEqual([]);
});

test('an invitation makes nobody a member, and only its addressee answers it', async () => {
  const { project, path } = await newProject();
  const [invited, stranger] = [await server.signIn(), await server.signIn()];
  const socket = await server.socket({ token: invited.token });
  await owner.post(`${path}/invitations`, { email: invited.user.email });
  await socket.next('account.updated');
  socket.close();
  await server.signIn(invited.user.email);

  expect(await roles(owner, path)).toEqual([[owner.user.id, 'owner']]);
  expect((await invited.call('GET', path)).status).toBe(404);
  expect((await owner.call('PUT', `${path}/owner`, { userId: invited.user.id })).status).toBe(400);
  const { items } = await invited.get('/account/invitations');
  expect(items).toMatchObject([
    { projectId: project.id, title: project.title, ownerEmail: owner.user.email },
  ]);

  const invitation = `/account/invitations/${items[0].id}`;
  expect((await stranger.call('POST', `${invitation}/accept`)).status).toBe(404);
  expect((await stranger.call('DELETE', invitation)).status).toBe(404);
  await invited.delete(invitation);
  expect((await invited.call('POST', `${invitation}/accept`)).status).toBe(404);
  expect((await owner.get(`${path}/team`)).invitations).toEqual([]);
  expect((await invited.get('/projects')).items).toEqual([]);
});

test('an invitation that cannot work says why', async () => {
  const { path } = await newProject();
  const invite = async (email) => refusalOf(await owner.call('POST', `${path}/invitations`, { email }));
  expect(await invite(owner.user.email)).toEqual([409, 'already_a_member']);
  expect(await invite('someone@elsewhere.test')).toEqual([400, 'cannot_sign_up']);
});

test('a removed member loses the API, the socket, media addresses and their approval link', async () => {
  const { project, version, path } = await newProject();
  const member = await teammate(server, owner, project);
  const plan = await owner.put(`${path}/approval-plan`, { stages: [memberStage('Lead', member)] });
  await owner.post(`/versions/${version.id}/approval`);
  const { streamUrl, thumbnailUrl } = await member.get(`/versions/${version.id}`);
  const addresses = [streamUrl, thumbnailUrl, `/review/${tokenOf(plan.stages[0].approvers[0].url)}`];
  const statuses = () =>
    Promise.all(addresses.map(async (address) => (await server.anonymous.call('GET', address)).status));
  expect(await statuses()).toEqual([200, 200, 200]);
  const socket = await server.socket({ token: member.token });

  await owner.delete(`${path}/members/${member.user.id}`);
  expect((await member.call('GET', path)).status).toBe(404);
  expect(await statuses()).toEqual([404, 404, 410]);
  expect((await member.get('/notifications')).items).toEqual([]);
  await socket.next('account.updated');

  await owner.post(`/versions/${version.id}/comments`, { timeMs: 0, text: 'after they left' });
  // An event that they may hear, sent later, shows that the comment's has been dealt with.
  await createProject(member, { seconds: 1 });
  await socket.next('project.created');
  expect(JSON.stringify(socket.messages)).not.toContain('after they left');
  socket.close();
});

test('the owner leaves only after handing over, and only to a member', async () => {
  const { project, path } = await newProject();
  const [heir, stranger] = [await teammate(server, owner, project), await server.signIn()];
  expect(refusalOf(await owner.call('POST', `${path}/leave`))).toEqual([409, 'owner_stays']);
  expect((await owner.call('DELETE', `${path}/members/${owner.user.id}`)).status).toBe(409);
  expect((await owner.call('PUT', `${path}/owner`, { userId: stranger.user.id })).status).toBe(400);

  await owner.put(`${path}/owner`, { userId: heir.user.id });
  expect(await roles(owner, path)).toEqual([
    [heir.user.id, 'owner'],
    [owner.user.id, 'member'],
  ]);
  await owner.post(`${path}/leave`);
  expect((await owner.call('GET', path)).status).toBe(404);
  expect(await heir.get(path)).toMatchObject({ ownerId: heir.user.id, role: 'owner' });
});

test('hand-overs and a departure at the same moment leave exactly one owner', async () => {
  const { project, path } = await newProject();
  const heirs = [await teammate(server, owner, project), await teammate(server, owner, project)];
  await Promise.all([
    ...heirs.map(({ user }) => owner.call('PUT', `${path}/owner`, { userId: user.id })),
    heirs[0].call('POST', `${path}/leave`),
  ]);
  const { ownerId } = await owner.get(path);
  expect((await roles(owner, path)).filter(([, role]) => role === 'owner')).toEqual([[ownerId, 'owner']]);
});
