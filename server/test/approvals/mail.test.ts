import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { approvalLimits } from '@core/approvals/options';
import { sha256 } from '../../src/core/secrets';
import { saveVersion } from '../support/projects';
import { freePort, startServer } from '../support/server';
import { until } from '../support/until';
import { addressOf, inReview, mailSettled, refusalOf, stage } from './support';

const received = [];
let isDown = false;
let refusedConnections = 0;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onConnect(_session, done) {
    if (!isDown) return done();
    refusedConnections++;
    return done(Object.assign(new Error('Try later'), { responseCode: 421 }));
  },
  onData: (stream, _session, done) =>
    simpleParser(stream).then((mail) => (received.push(mail), done()), done),
}).on('error', () => undefined);

let server, editor;
beforeAll(async () => {
  const port = await freePort();
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
  server.mailsTo = async (address) => received.filter((mail) => mail.to.value[0].address === address);
  editor = await server.signIn();
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const guest = (name) => ({ name, email: addressOf(name) });
const subjectsTo = async ({ email }) =>
  (await server.mailsTo(email)).map(({ subject }) => subject.split(':')[0]);
const firstMailTo = ({ email }) => until(async () => (await server.mailsTo(email))[0]);
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Runs a project's reminders of one kind now, also those that have already run, as a retry would. */
async function runReminders(project, kind) {
  await server.sql(
    `update pgboss.job set state = 'created', start_after = now()
     where name = 'approval-reminder' and data->>'kind' = $2
       and data->>'roundId' in (select id::text from approval_rounds where project_id = $1)`,
    [project.id, kind],
  );
  await mailSettled(server);
}

test("the request carries the link, the message and the due date in the editor's language and zone", async () => {
  const rin = { ...guest('Rin'), name: '鈴木様' };
  const { project, version } = await inReview(server, editor, [stage('Client', [rin])], {
    start: false,
    title: '秋のメニュー <b>',
  });
  const stages = [
    stage('Client', [rin], { message: '価格をご確認ください', dueAt: '2099-03-06T17:00:00+09:00' }),
  ];
  const plan = await editor.put(
    `/projects/${project.id}/approval-plan`,
    { stages, timeZone: 'Asia/Tokyo' },
    { 'accept-language': 'ja' },
  );
  await editor.post(`/versions/${version.id}/approval`);
  const { subject, text, replyTo } = await firstMailTo(rin);
  expect(replyTo.value).toEqual([{ name: editor.user.displayName, address: editor.user.email }]);
  expect(text).toMatch(new RegExp(`^鈴木様\n\n${editor.user.displayName}さんから`));
  expect(subject).toBe('承認のお願い：秋のメニュー <b>（バージョン1）');
  for (const part of [plan.stages[0].approvers[0].url, '価格をご確認ください', '2099年3月6日(金) 17:00 JST'])
    expect(text).toContain(part);
});

test('an outage blocks no decision, and afterwards only mail that still matters is sent', async () => {
  const [sam, rin] = [guest('Sam'), guest('Rin')];
  isDown = true;
  const { version, people } = await inReview(server, editor, [
    stage('Supervisor', [sam]),
    stage('Client', [rin]),
  ]);
  await until(() => refusedConnections > 0);
  expect((await people.Sam.approve(version)).status).toBe(200);
  await mailSettled(server);
  isDown = false;
  await firstMailTo(rin);
  await until(
    async () =>
      (await server.sql(`select id from pgboss.job where name = 'approver-mail' and state < 'completed'`))
        .length === 0,
  );
  expect([await subjectsTo(sam), await subjectsTo(rin)]).toEqual([[], ['Your approval is requested']]);
});

test('reminders go before and after the due date, to those awaited, once', async () => {
  const [rin, kai] = [guest('Rin'), guest('Kai')];
  const dueAt = inDays(3);
  const { project, version, people, count } = await inReview(server, editor, [
    stage('Client', [rin, kai], { dueAt }),
  ]);
  const planned = await server.sql(
    `select start_after from pgboss.job where data->>'dueAt' = $1 order by 1`,
    [dueAt],
  );
  expect(planned.map(({ start_after }) => start_after - Date.parse(dueAt))).toEqual([-86_400_000, 0]);
  await mailSettled(server);
  await people.Kai.approve(version);
  for (const kind of ['due_soon', 'due_soon', 'overdue', 'overdue']) await runReminders(project, kind);
  expect(await subjectsTo(rin)).toEqual(['Your approval is requested', 'Due soon', 'Overdue']);
  expect(await subjectsTo(kai)).toEqual(['Your approval is requested']);
  expect(await count('reminded')).toBe(2);
});

test('a moved due date and a cancelled round silence their reminders', async () => {
  const rin = guest('Rin');
  const { project, version, setPlan, count } = await inReview(server, editor, [
    stage('Client', [rin], { dueAt: inDays(3) }),
  ]);
  await setPlan([stage('Client', [rin], { dueAt: inDays(5) })]);
  await runReminders(project, 'due_soon');
  expect(await count('reminded')).toBe(1);
  await editor.post(`/versions/${version.id}/approval/cancel`);
  await runReminders(project, 'overdue');
  expect(await count('reminded')).toBe(1);
});

test('a nudge reaches only the open stage, once an hour', async () => {
  const [sam, rin] = [guest('Sam'), guest('Rin')];
  const { version, people } = await inReview(server, editor, [
    stage('Supervisor', [sam, 'Lee']),
    stage('Client', [rin]),
  ]);
  const nudge = (body = {}) => editor.call('POST', `/versions/${version.id}/approval/nudge`, body);
  const [sent, refused] = (await Promise.all([nudge(), nudge()])).sort((a, b) => a.status - b.status);
  expect([sent.body, refused.status]).toEqual([{ names: ['Sam'] }, 429]);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  for (const { id } of [people.Lee, people.Rin])
    expect(refusalOf(await nudge({ approverId: id }))).toEqual([409, 'nobody_to_nudge']);
  await mailSettled(server);
  expect([(await subjectsTo(sam)).sort(), await subjectsTo(rin)]).toEqual([
    ['Reminder', 'Your approval is requested'],
    [],
  ]);
});

test('the next request tells those who saw the last version that they need not watch it all', async () => {
  const [sam, rin] = [guest('Sam'), guest('Rin')];
  const { version, people, request } = await inReview(server, editor, [
    stage('Supervisor', [sam]),
    stage('Client', [rin]),
  ]);
  await mailSettled(server);
  await people.Sam.reject(version, 'Brighter');
  const second = await saveVersion(editor, version);
  await request(second);
  await mailSettled(server);
  await people.Sam.approve(second);
  await mailSettled(server);
  const mentions = async ({ email }) =>
    (await server.mailsTo(email)).map(({ text }) => text.includes('changed since version 1'));
  expect([await mentions(sam), await mentions(rin)]).toEqual([[false, true], [false]]);
});

test("an account's daily mail is limited by every route, and the limit stops no decision", async () => {
  const sender = await server.signIn();
  const [sam, rin] = [guest('Sam'), guest('Rin')];
  // All but the two that the request below takes.
  await server.sql(
    `insert into rate_limit_hits (key, expires_at) select $1, now() + interval '1 day' from generate_series(1, $2::int)`,
    [sha256(`approval mail ${sender.user.id}`), approvalLimits.mailsPerDay - 2],
  );
  const plan = [stage('Supervisor', [sam]), stage('Client', [rin, 'Kai'])];
  const { project, version, people, request, statusOf } = await inReview(server, sender, plan);

  const path = `/projects/${project.id}`;
  const edit = (client) => sender.call('PUT', `${path}/approval-plan`, { stages: [plan[0], client] });
  const refused = [
    await request(await saveVersion(sender, version)),
    await sender.call('POST', `/versions/${version.id}/approval/nudge`, {}),
    await sender.call('POST', `${path}/approvers/${people.Sam.id}/replace`, guest('Ana')),
    await edit(stage('Client', [rin, 'Kai', guest('Ana')])),
    await edit(stage('Client', [rin, guest('Kai')])),
    await edit({ ...plan[1], dueAt: inDays(2) }),
  ];
  expect(refused.map(refusalOf)).toEqual(Array(6).fill([429, 'too_many_mails']));
  expect((await edit(stage('Client', [rin, 'Ana']))).status).toBe(200);
  expect([await statusOf(), (await people.Sam.approve(version)).status]).toEqual(['pending', 200]);
  expect((await firstMailTo(rin)).text).toContain(people.Rin.url);
});

test('a crash between stages loses neither the round nor the mail to the next stage', async () => {
  const rin = guest('Rin');
  const { version, people, statusOf } = await inReview(server, editor, [
    stage('Supervisor', ['Sam']),
    stage('Client', [rin]),
  ]);
  isDown = true;
  await people.Sam.approve(version);
  await server.halt('SIGKILL');
  isDown = false;
  await server.start();
  expect((await firstMailTo(rin)).text).toContain(people.Rin.url);
  await people.Rin.approve(version);
  expect(await statusOf()).toBe('approved');
  await mailSettled(server);
  expect(await subjectsTo(rin)).toEqual(['Your approval is requested']);
});
