import { beforeAll, describe, expect, test } from 'vitest';
import { aText, saveVersion } from '../support/projects';
import { until } from '../support/until';
import { useServer } from '../support/useServer';
import { addMember, addressOf, inReview, refusalOf, stage, visit } from './support';

const server = useServer();
let editor;
beforeAll(async () => (editor = await server.signIn()));

const twoStages = [stage('Supervisor', ['Sam']), stage('Client', ['Rin', 'Kai'])];
const edited = (version) => saveVersion(editor, version, { texts: [aText({ endMs: 500 })] });

describe('who decided', () => {
  test('a mailed code holds for one browser and one round', async () => {
    const email = addressOf('Rin');
    const { version, people, history, request } = await inReview(server, editor, [
      stage(
        'Client',
        [
          { name: 'Rin', email },
          { name: 'Kai', email: addressOf('Kai') },
        ],
        { requiresCode: true },
      ),
    ]);
    const { Rin } = people;
    const forwarded = await visit(server, Rin, 'Assistant');
    const verify = (code) => Rin.client.call('POST', `${Rin.path}/approval/verify`, { code });
    expect(refusalOf(await Rin.approve(version))).toEqual([403, 'code_needed']);
    await Rin.client.post(`${Rin.path}/approval/code`);
    expect(refusalOf(await verify('12345'))).toEqual([400, 'wrong_code']);
    await verify(await server.newestCode(email));
    await Rin.approve(version);
    expect((await history()).at(-1)).toMatchObject({ kind: 'approved', identifiedBy: 'verified_email' });
    expect(refusalOf(await forwarded.withdraw(version))).toEqual([403, 'code_needed']);

    const second = await edited(version);
    await request(second);
    expect(refusalOf(await Rin.approve(second))).toEqual([403, 'code_needed']);
  });

  test('another name on a personal link goes on record', async () => {
    const { version, people, history } = await inReview(server, editor, [stage('Client', ['Rin', 'Kai'])]);
    await (await visit(server, people.Rin, 'Assistant')).approve(version);
    expect((await history()).at(-1).summary).toBe('Rin approved version 1 (name entered: Assistant)');
  });

  test('a team member decides by account, and Home follows for each user', async () => {
    const [owner, boss] = [await server.signIn(), await server.signIn()];
    const { project, version, setPlan, request, history } = await inReview(server, owner, twoStages, {
      start: false,
    });
    const seat = [stage('Supervisor', [{ name: 'ignored', userId: boss.user.id }]), twoStages[1]];
    await expect(setPlan(seat)).rejects.toThrow('not_a_member');
    await addMember(server, project, boss);
    const { stages } = await setPlan(seat);
    await request(version);

    const filters = ['waiting_for_me', 'waiting_for_others', 'changes_requested', 'approved'];
    async function expectHome(client, state) {
      expect((await client.get(`/projects/${project.id}`)).approval.state).toBe(state);
      for (const filter of filters)
        expect((await client.get(`/projects?status=${filter}`)).items).toHaveLength(filter === state ? 1 : 0);
    }
    await expectHome(boss, 'waiting_for_me');
    await expectHome(owner, 'waiting_for_others');

    const play = (client, watchedMs) =>
      client.put(`/versions/${version.id}/approval/progress`, { watchedMs });
    const seatOfBoss = async () =>
      (await owner.get(`/versions/${version.id}/approval`)).stages[0].approvers[0];
    await play(owner, 500);
    expect(await seatOfBoss()).toMatchObject({ hasOpened: false, watchedFraction: 0 });
    for (const watchedMs of [250, 100]) await play(boss, watchedMs);
    expect(await seatOfBoss()).toMatchObject({ hasOpened: true, watchedFraction: 0.5 });

    const body = { approverId: stages[0].approvers[0].id, decision: 'approve' };
    expect((await owner.call('POST', `/versions/${version.id}/decisions`, body)).status).toBe(403);
    await boss.post(`/versions/${version.id}/decisions`, body);
    expect((await history()).find(({ kind }) => kind === 'approved')).toMatchObject({
      actorName: boss.user.displayName,
      identifiedBy: 'account',
    });
    await expectHome(boss, 'waiting_for_others');

    const clients = await Promise.all(stages[1].approvers.map((approver) => visit(server, approver)));
    await clients[0].reject(version, 'No');
    await expectHome(owner, 'changes_requested');
    await request(version);
    await boss.post(`/versions/${version.id}/decisions`, body);
    for (const client of clients) await client.approve(version);
    await expectHome(owner, 'approved');
  });
});

describe('editing the plan in mid-round', () => {
  test('a revoked approver is shut out, and the version does not approve itself', async () => {
    const { project, version, people, statusOf } = await inReview(server, editor, [
      stage('Client', ['Rin', 'Kai']),
    ]);
    const { Rin, Kai } = people;
    const socket = await server.socket({ linkToken: Kai.token });
    await Rin.approve(version);
    await editor.delete(`/projects/${project.id}/approvers/${Kai.id}`);
    expect((await Kai.reject(version, 'No')).status).toBe(410);
    expect(await until(() => socket.closeCode)).toBe(4410);
    expect(await statusOf()).toBe('pending');
    expect((await editor.get(`/projects/${project.id}`)).approval.state).toBe('waiting_for_me');
    expect(await Rin.request()).toMatchObject({ isAwaited: true });
    await Rin.approve(version);
    expect(await statusOf()).toBe('approved');
  });

  test("a replacement gets the version and a mail, and not their predecessor's yes", async () => {
    const { project, version, people, statusOf } = await inReview(server, editor, [
      stage('Client', ['Rin', 'Kai']),
    ]);
    const email = addressOf('Ana');
    await people.Rin.approve(version);
    const plan = await editor.post(`/projects/${project.id}/approvers/${people.Rin.id}/replace`, {
      name: 'Ana',
      email,
    });
    await people.Kai.approve(version);
    expect(await statusOf()).toBe('pending');
    const Ana = await visit(server, plan.stages[0].approvers[0]);
    expect((await until(async () => (await server.mailsTo(email))[0])).text).toContain(Ana.url);
    await Ana.approve(version);
    expect(await statusOf()).toBe('approved');
  });

  test.each([
    ['dropping the open stage', [twoStages[0]]],
    ['dropping the awaited approver', [twoStages[0], stage('Client', ['Rin'])]],
    ['loosening the rule', [twoStages[0], { ...twoStages[1], rule: 'anyone' }]],
  ])('%s approves nothing', async (_, newPlan) => {
    const { version, people, setPlan, statusOf } = await inReview(server, editor, twoStages);
    for (const name of ['Sam', 'Rin']) await people[name].approve(version);
    await setPlan(newPlan);
    expect(await statusOf()).toBe('pending');
  });

  test('a guest who gains an address keeps their link, and is mailed the open request', async () => {
    const { people, setPlan } = await inReview(server, editor, [stage('Client', ['Rin'])]);
    const email = addressOf('Rin');
    await setPlan([stage('Client', [{ name: 'Rin', email }])]);
    expect((await until(async () => (await server.mailsTo(email))[0])).text).toContain(people.Rin.url);
  });

  test('the same plan again keeps every link and records nothing', async () => {
    const { plan, setPlan, history } = await inReview(server, editor, twoStages);
    const before = await history();
    expect(await setPlan(twoStages)).toEqual(plan);
    expect(await history()).toEqual(before);
  });

  test.each([
    [[], 'stages'],
    [[stage('Client', [])], 'stages.0.approvers'],
    [[stage('Client', ['Rin', 'rin'])], 'stages.0.approvers.1.name'],
    [[stage('Client', [{ name: 'Rin', email: 'rin at home' }])], 'stages.0.approvers.0.email'],
    [[stage('Client', ['Rin'], { requiresCode: true })], 'stages.0.approvers.0.email'],
    [[stage('Client', ['Rin'], { dueAt: '2020-01-01T00:00:00+09:00' })], 'stages.0.dueAt'],
  ])('a bad plan is refused at its field, and changes nothing: %j', async (stages, field) => {
    const { project, plan } = await inReview(server, editor, twoStages);
    const { status, body } = await editor.call('PUT', `/projects/${project.id}/approval-plan`, { stages });
    expect([status, body.error.field]).toEqual([400, field]);
    expect((await editor.get(`/projects/${project.id}/approval`)).plan).toEqual(plan);
  });
});

test('the editor sees who has opened and watched', async () => {
  const { version, people, setPlan } = await inReview(server, editor, [stage('Client', ['Rin'])]);
  await setPlan([stage('Client', ['Rin', 'Kai'])]);
  await people.Rin.client.put(`${people.Rin.path}/progress`, { versionId: version.id, watchedMs: 250 });
  const { stages } = await editor.get(`/versions/${version.id}/approval`);
  expect(stages[0].approvers).toMatchObject([
    { hasOpened: true, watchedFraction: 0.5 },
    { hasOpened: false, watchedFraction: 0 },
  ]);
});

test("earlier plans are offered from one's own projects only", async () => {
  const user = await server.signIn();
  await inReview(server, user, twoStages, { title: 'Spring menu' });
  const { project } = await inReview(server, user, [stage('Legal', ['Lee'])]);
  const { earlierPlans } = await user.get(`/projects/${project.id}/approval-plan/sources`);
  expect(earlierPlans).toMatchObject([{ projectTitle: 'Spring menu', stages: twoStages }]);
});

test('the history cannot be rewritten, and goes with its project', async () => {
  const { project, version, people } = await inReview(server, editor, twoStages);
  await people.Sam.approve(version);
  await expect(
    server.sql(`update approval_history set note = 'x' where project_id = $1`, [project.id]),
  ).rejects.toThrow('cannot be changed');
  await editor.delete(`/projects/${project.id}`);
  expect(await server.sql('select id from approval_history where project_id = $1', [project.id])).toEqual([]);
});
