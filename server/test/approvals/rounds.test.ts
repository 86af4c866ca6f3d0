import { beforeAll, describe, expect, test } from 'vitest';
import { aText, saveVersion } from '../support/projects';
import { spoken } from '../support/sound';
import { useServer } from '../support/useServer';
import { addMember, addressOf, inReview, mailSettled, refusalOf, stage, visit } from './support';

const server = useServer();
let editor;
beforeAll(async () => (editor = await server.signIn()));

const twoStages = [stage('Supervisor', ['Sam']), stage('Client', ['Rin', 'Kai'])];
const edited = (version) => saveVersion(editor, version, { texts: [aText({ endMs: 500 })] });

test('a rejected round and an approved one, live and on record', async () => {
  const socket = await server.socket({ token: editor.token });
  const { project, version, people, statusOf, request, history } = await inReview(server, editor, twoStages);
  const { Sam, Rin, Kai } = people;
  await Sam.approve(version);
  await Rin.approve(version);
  await Kai.reject(version, 'Add the title');
  expect(await statusOf()).toBe('changes_requested');

  const second = await edited(version);
  expect(await statusOf(second)).toBe('none');
  await request(second);
  for (const approver of [Sam, Kai]) await approver.approve(second);
  // Rin's yes was to version 1.
  expect(await statusOf(second)).toBe('pending');
  await Rin.approve(second, 'Lovely');
  expect([await statusOf(), await statusOf(second)]).toEqual(['changes_requested', 'approved']);

  const record = (await history()).filter(({ roundNumber }) => roundNumber);
  expect(record.filter(({ roundNumber }) => roundNumber === 1).map(({ summary }) => summary)).toEqual([
    `${editor.user.displayName} requested approval of version 1`,
    'Version 1 went to “Supervisor”',
    'Sam approved version 1',
    '“Supervisor” passed',
    'Version 1 went to “Client”',
    'Rin approved version 1',
    'Kai requested changes to version 1',
  ]);
  const [{ timeline_hash }] = await server.sql('select timeline_hash from versions where id = $1', [
    second.id,
  ]);
  expect(record.at(-3)).toMatchObject({
    actorName: 'Rin',
    note: 'Lovely',
    identifiedBy: 'personal_link',
    versionId: second.id,
    timelineHash: timeline_hash,
  });

  expect(await socket.next('approval.approved')).toMatchObject({ projectId: project.id, versionNumber: 2 });
  expect(await socket.next('approval.changes_requested')).toMatchObject({
    actorName: 'Kai',
    text: 'Add the title',
  });
  expect(await socket.next('approval.stage_opened')).toMatchObject({ text: 'Client', versionNumber: 1 });
  socket.close();
});

test('a later stage gets nothing until it opens, and never the earlier comments', async () => {
  const email = addressOf('Rin');
  const plan = [
    stage('Supervisor', ['Sam'], { message: 'Secret brief' }),
    stage('Client', [{ name: 'Rin', email }]),
  ];
  const { version, people, request } = await inReview(server, editor, plan);
  const { Sam, Rin } = people;
  await Sam.comment(version, 'The client is fussy');
  expect(await Rin.client.get(Rin.path)).toMatchObject({ version: null, versions: [] });
  expect(await Rin.request()).toBeNull();
  expect(refusalOf(await Rin.approve(version))).toEqual([409, 'not_asked']);
  await expect(Rin.comment(version, 'Early')).rejects.toThrow('404');
  const [{ link_id }] = await server.sql('select link_id from approvers where id = $1', [Rin.id]);
  expect(
    (await editor.call('POST', `/versions/${version.id}/send`, { linkIds: [link_id], confirmEarly: true }))
      .status,
  ).toBeGreaterThanOrEqual(400);

  await Sam.reject(version);
  await mailSettled(server);
  expect([await Rin.request(), await Rin.versionNumbers(), await server.mailsTo(email)]).toEqual([
    null,
    [],
    [],
  ]);

  const second = await edited(version);
  await request(second);
  await Sam.comment(second, 'Still fussy');
  await Sam.approve(second, 'Fussy note');
  await mailSettled(server);
  expect(await Rin.versionNumbers()).toEqual([2]);
  const mails = await server.mailsTo(email);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Your approval is requested: Autumn menu (version 2)',
  ]);
  expect(mails[0].text).toContain(Rin.url);
  const seen = [await Rin.client.get(`${Rin.path}/comments`), await Rin.request(), mails[0].text];
  expect(JSON.stringify(seen)).not.toMatch(/fussy|Secret|Sam\b|Supervisor/i);
});

describe('at the same moment', () => {
  test('all approvals count, and the next stage opens once', async () => {
    const names = ['A', 'B', 'C', 'D', 'E', 'F'];
    const { version, people, count } = await inReview(server, editor, [
      stage('Team', names),
      stage('Client', ['Rin']),
    ]);
    const answers = await Promise.all(names.map((name) => people[name].approve(version)));
    expect(answers.map(({ status }) => status)).toEqual(names.map(() => 200));
    expect([await count('approved'), await count('stage_passed'), await count('stage_opened')]).toEqual([
      6, 1, 2,
    ]);
  });

  test('a yes and a no where one is enough: the first stands, the other is refused', async () => {
    const { version, people, statusOf } = await inReview(server, editor, [
      stage('Client', ['Rin', 'Kai'], { rule: 'anyone' }),
    ]);
    const [yes, no] = await Promise.all([people.Rin.approve(version), people.Kai.reject(version, 'No')]);
    expect([yes.status, no.status].sort()).toEqual([200, 409]);
    expect(await statusOf()).toBe(yes.status === 200 ? 'approved' : 'changes_requested');
  });

  test('double taps count once', async () => {
    const { version, plan, people, count, request, statusOf } = await inReview(
      server,
      editor,
      [...twoStages, stage('Legal', ['Lee'])],
      { start: false },
    );
    const thrice = async (act) => (await Promise.all([act(), act(), act()])).map(({ status }) => status);
    const skip = { stageId: plan.stages[1].id, reason: 'Agreed by phone' };
    expect(await thrice(() => request(version))).toEqual([200, 200, 200]);
    expect(await thrice(() => people.Sam.approve(version))).toEqual([200, 200, 200]);
    expect(await thrice(() => editor.call('POST', `/versions/${version.id}/approval/skip`, skip))).toEqual([
      200, 200, 200,
    ]);
    expect([await count('round_started'), await count('approved'), await count('stage_skipped')]).toEqual([
      1, 1, 1,
    ]);
    expect(await statusOf()).toBe('pending');
  });
});

test('a new version in mid-round reaches nobody until its own round supersedes the old one', async () => {
  const { version, people, statusOf, request } = await inReview(server, editor, twoStages);
  const { Sam, Rin } = people;
  const second = await edited(version);
  expect((await Sam.approve(version)).status).toBe(200);
  expect([await Sam.versionNumbers(), await Rin.versionNumbers()]).toEqual([[1], [1]]);
  expect(refusalOf(await Rin.approve(second))).toEqual([409, 'not_asked']);

  await request(second);
  expect([await statusOf(), await statusOf(second)]).toEqual(['superseded', 'pending']);
  expect([await Sam.versionNumbers(), await Rin.versionNumbers()]).toEqual([[2, 1], [1]]);
  for (const approver of [Sam, Rin]) {
    const { status, body } = await approver.approve(version);
    expect([status, body.error.message]).toEqual([
      409,
      'A newer version has replaced version 1, so it is no longer up for decision.',
    ]);
  }
  expect(refusalOf(await request(version))).toEqual([409, 'newer_round']);
});

test('a restore of the approved version starts unapproved', async () => {
  const { project, version, people, statusOf, request } = await inReview(server, editor, [
    stage('Client', ['Rin']),
  ]);
  await people.Rin.approve(version);
  expect(refusalOf(await request(version))).toEqual([409, 'already_approved']);
  const restored = await editor.post(`/versions/${version.id}/restore`);
  expect([await statusOf(), await statusOf(restored)]).toEqual(['approved', 'none']);
  expect((await editor.get(`/projects/${project.id}`)).approval).toMatchObject({
    state: 'none',
    versionNumber: 1,
  });
  expect((await editor.get(`/projects/${project.id}/approval`)).versions).toEqual([
    { id: version.id, number: 1, status: 'approved' },
  ]);
});

test('a decision can be withdrawn until its stage closes', async () => {
  const { version, people, statusOf, count } = await inReview(server, editor, [
    stage('Client', ['Rin', 'Kai']),
  ]);
  const { Rin, Kai } = people;
  await Rin.approve(version);
  expect((await Rin.withdraw(version)).body).toMatchObject({ verdict: null, isAwaited: true });
  await Kai.approve(version);
  expect(await statusOf()).toBe('pending');
  await Rin.approve(version);
  expect(refusalOf(await Rin.withdraw(version))).toEqual([409, 'stage_closed']);
  expect([await statusOf(), await count('approved'), await count('decision_withdrawn')]).toEqual([
    'approved',
    3,
    1,
  ]);
});

test('requesting changes takes a note or a comment, and open comments are listed', async () => {
  const { version, people } = await inReview(server, editor, [stage('Client', ['Rin', 'Kai'])]);
  const { Rin, Kai } = people;
  await Kai.comment(version, 'Not by Rin');
  expect(refusalOf(await Rin.reject(version, '  '))).toEqual([400, 'note_needed']);
  const done = await Rin.comment(version, 'Done already');
  await editor.patch(`/comments/${done.id}`, { resolved: true });
  await Rin.comment(version, 'Brighter');
  expect((await Rin.request()).openComments.map(({ text }) => text)).toEqual(['Brighter']);
  expect((await Rin.reject(version)).body.state).toBe('changes_requested');
  expect(refusalOf(await Kai.approve(version))).toEqual([409, 'changes_requested']);
});

test('a request for changes that is only a note becomes one open comment', async () => {
  const { project, version, people } = await inReview(server, editor, twoStages);
  await Promise.all([1, 2].map(() => people.Sam.reject(version, 'Make the title bigger')));
  expect((await editor.get(`/versions/${version.id}/comments`)).items).toMatchObject([
    { authorName: 'Sam', text: 'Make the title bigger', resolved: false },
  ]);
  expect(await editor.get(`/projects/${project.id}/open-work`)).toMatchObject({
    openComments: 1,
    activeLinks: 0,
  });
});

test('a note beside comments reaches Feedback too', async () => {
  const { version, people } = await inReview(server, editor, twoStages);
  await people.Sam.comment(version, 'Bigger logo');
  await people.Sam.reject(version, 'And brighter');
  const { items } = await editor.get(`/versions/${version.id}/comments`);
  expect(items.map(({ text }) => text).sort()).toEqual(['And brighter', 'Bigger logo']);
});

test('a version whose speech failed starts no round, and leaves the open one as it is', async () => {
  const { project, version, people, request, statusOf } = await inReview(server, editor, twoStages);
  const mute = await saveVersion(editor, version, {
    speech: [{ id: 'line', text: '🎉', voice: 'default', startMs: 0 }],
  });
  const [{ text, voice }] = mute.timeline.speech;
  expect((await spoken(editor, project.id, text, voice)).status).toBe('failed');
  expect(refusalOf(await request(mute))).toEqual([409, 'speech_failed']);
  expect([await statusOf(mute), await statusOf(), await people.Sam.versionNumbers()]).toEqual([
    'none',
    'pending',
    [1],
  ]);
});

test('a cancelled round takes no decisions, and can be started afresh', async () => {
  const { version, people, statusOf, request } = await inReview(server, editor, twoStages);
  await people.Sam.approve(version);
  const socket = await server.socket({ linkToken: people.Rin.token });
  await editor.post(`/versions/${version.id}/approval/cancel`);
  await socket.next('review.updated');
  socket.close();
  expect(await statusOf()).toBe('none');
  expect(refusalOf(await people.Rin.approve(version))).toEqual([409, 'cancelled']);
  expect((await request(version)).body.stages.map(({ state }) => state)).toEqual(['open', 'waiting']);
  expect((await people.Rin.approve(version)).status).toBe(409);
});

test('an approved version stays in sight after a later round is cancelled', async () => {
  const { project, version, people, request } = await inReview(server, editor, [twoStages[1]], {
    allowDownload: true,
  });
  for (const person of Object.values(people)) await person.approve(version);
  const second = await edited(version);
  await request(second);
  await editor.post(`/versions/${second.id}/approval/cancel`);
  expect(await people.Rin.request()).toMatchObject({
    state: 'cancelled',
    approvedVersion: { number: 1 },
    canDownload: true,
  });
  expect((await editor.get(`/projects/${project.id}`)).approval).toMatchObject({
    state: 'none',
    versionNumber: 1,
  });
});

test("an approver's comments are theirs in another browser, and Feedback names their stage", async () => {
  const { version, people } = await inReview(server, editor, twoStages);
  const { id } = await people.Sam.comment(version, 'Brighter');
  const reword = async (name) => {
    const { client, path } = await visit(server, people.Sam, name);
    return (await client.call('PATCH', `${path}/comments/${id}`, { text: `By ${name}` })).status;
  };
  expect([await reword('Sam'), await reword('A colleague')]).toEqual([200, 403]);
  expect(await editor.get(`/comments/${id}`)).toMatchObject({ text: 'By Sam', linkLabel: 'Supervisor' });
});

test('only the owner skips, and only with a reason', async () => {
  const { project, version, plan, people, history } = await inReview(server, editor, twoStages);
  const withoutClient = { stages: [twoStages[0]] };
  const member = await server.signIn();
  await addMember(server, project, member);
  const skip = (client, reason) =>
    client.call('POST', `/versions/${version.id}/approval/skip`, { stageId: plan.stages[0].id, reason });
  expect([(await skip(member, 'Away')).status, (await skip(editor, ' ')).status]).toEqual([403, 400]);
  expect((await member.call('PUT', `/projects/${project.id}/approval-plan`, withoutClient)).status).toBe(403);
  await skip(editor, 'Sam is on leave');
  expect(await people.Rin.versionNumbers()).toEqual([1]);
  expect((await history()).at(-2)).toMatchObject({
    kind: 'stage_skipped',
    stageName: 'Supervisor',
    note: 'Sam is on leave',
  });
});

test('an ordinary link needs confirmation while a later stage waits, and cannot decide', async () => {
  const { project, version, people, history, count } = await inReview(server, editor, twoStages);
  const share = (more = {}) =>
    editor.call('POST', '/share-links', { projectId: project.id, versionId: version.id, ...more });
  expect(refusalOf(await share())).toEqual([409, 'share_needs_confirmation']);
  const { body: link } = await share({ confirmEarly: true, label: 'Agency' });
  expect((await history()).at(-1).summary).toContain(
    'shared version 1 by an ordinary link before “Supervisor” had passed (link: Agency)',
  );
  expect(refusalOf(await (await visit(server, link, 'Sam')).approve(version))).toEqual([
    403,
    'not_an_approver',
  ]);
  await people.Sam.approve(version);
  expect((await share()).status).toBe(200);
  expect(await count('shared_early')).toBe(1);
});
