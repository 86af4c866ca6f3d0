import { createHash } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { exportVersion, saveVersion } from '../support/projects';
import { until } from '../support/until';
import { useServer } from '../support/useServer';
import { addressOf, inReview, refusalOf, stage } from './support';

const server = useServer();
let editor;
beforeAll(async () => (editor = await server.signIn()));

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const read = async (url) => (await server.anonymous.get(url)).toString();

test('the record names decisions, skips and exports, and keeps what people typed as text', async () => {
  const plan = [stage('Supervisor', ['Sam']), stage('Client', ['=Rin()', '<b>Kai</b>'])];
  const {
    version,
    people,
    plan: { stages },
  } = await inReview(server, editor, plan, { title: '秋/<i>menu' });
  await editor.post(`/versions/${version.id}/approval/skip`, { stageId: stages[0].id, reason: 'On leave' });
  await people['=Rin()'].approve(version, '＝1+1, "fine"');
  await people['<b>Kai</b>'].approve(version, '<script>go()</script>');
  const { bytes } = await exportVersion(editor, version);
  const { pageUrl, csvUrl } = await editor.get(
    `/versions/${version.id}/sign-off?timeZone=Asia/Tokyo&copy=team`,
  );

  const page = await read(pageUrl);
  for (const part of [
    'Approved, with 1 stage skipped',
    'Reason: On leave',
    '&lt;b&gt;Kai',
    'Personal link',
    'GMT+9',
    sha256(bytes),
  ])
    expect(page).toContain(part);
  expect(page).toMatch(/stage skipped<\/span><time>[^<]+GMT\+9/);
  expect(page).toMatch(new RegExp(`<p>${editor.user.displayName} skipped “Supervisor” · [^<]+GMT\\+9`));
  expect(page).not.toMatch(/<script|<b>|<i>|\/r\//);

  const csv = await read(csvUrl);
  expect(csv).toMatch(/^\uFEFF"Time \(UTC\)","Project"/);
  expect(csv).toContain(
    `"Approved","'=Rin() approved version 1","'=Rin()",,"Personal link","'＝1+1, ""fine"""`,
  );
  expect(csv).toMatch(new RegExp(`"Exported","Export, 720p",,,,,"${sha256(bytes)}"\r\n$`));

  const second = await saveVersion(editor, version);
  const unapproved = await read(
    (await editor.get(`/versions/${second.id}/sign-off`, { 'accept-language': 'ja' })).pageUrl,
  );
  for (const part of ['未承認', '承認済みなのはバージョン1です']) expect(unapproved).toContain(part);
});

test("the record that is passed on holds no stage's notes, no reason for a skip and no link's label", async () => {
  const plan = [
    stage('Supervisor', ['Sam'], { message: 'secret brief' }),
    stage('Legal', ['Lee']),
    stage('Client', ['Rin']),
  ];
  const { project, version, people, plan: saved } = await inReview(server, editor, plan);
  await editor.post('/share-links', {
    projectId: project.id,
    versionId: version.id,
    label: 'secret label',
    confirmEarly: true,
  });
  await people.Sam.approve(version, 'secret note');
  await editor.post(`/versions/${version.id}/approval/skip`, {
    stageId: saved.stages[1].id,
    reason: 'secret reason',
  });
  await people.Rin.approve(version);

  const outside = await editor.get(`/versions/${version.id}/sign-off`);
  const team = await editor.get(`/versions/${version.id}/sign-off?copy=team`);
  for (const kind of ['pageUrl', 'csvUrl']) {
    const record = await read(`${outside[kind]}&copy=team`);
    for (const fact of ['Sam approved version 1', 'skipped “Legal”', 'by an ordinary link'])
      expect(record).toContain(fact);
    expect(record).not.toContain('secret');
    for (const words of ['secret label', 'secret note', 'secret reason'])
      expect(await read(team[kind])).toContain(words);
  }
  expect(await read(team.pageUrl)).toContain('internal, with notes');
});

test('the approved file can be downloaded after the last approval, for as long as the editor allows it', async () => {
  const email = addressOf('Rin');
  const stages = [stage('Client', [{ name: 'Rin', email }, 'Kai'])];
  const { project, version, people } = await inReview(server, editor, stages, { allowDownload: true });
  const { Rin, Kai } = people;
  const ask = () => Rin.client.call('POST', `${Rin.path}/approval/download`);
  await Rin.approve(version);
  expect(refusalOf(await ask())).toEqual([403, 'download_not_allowed']);

  await Kai.approve(version);
  await saveVersion(editor, version, { clips: [{ ...version.timeline.clips[0], outMs: 250 }] });
  const url = await until(async () => (await ask()).body.downloadUrl);
  const record = await read((await editor.get(`/versions/${version.id}/sign-off`)).pageUrl);
  expect(record).toContain(sha256(await server.anonymous.get(url)));
  expect(
    (await server.anonymous.call('GET', `${url.replace('approved-file', 'sign-off')}/page`)).status,
  ).toBe(404);
  await until(async () =>
    (await server.mailsTo(email)).some(({ subject }) => subject === 'Approved: Autumn menu (version 1)'),
  );

  await editor.put(`/projects/${project.id}/approval-plan`, { stages, allowDownload: false });
  expect([(await ask()).status, (await server.anonymous.call('GET', url)).status]).toEqual([403, 403]);
});

test('an approved file that keeps failing is reported, and not started again', async () => {
  const { project, version, people } = await inReview(server, editor, [stage('Client', ['Rin'])], {
    allowDownload: true,
  });
  await people.Rin.approve(version);
  await server.sql(
    `insert into export_jobs (project_id, version_id, resolution, status) select $1, $2, '1080p', 'failed' from generate_series(1, 2)`,
    [project.id, version.id],
  );
  expect(refusalOf(await people.Rin.client.call('POST', `${people.Rin.path}/approval/download`))).toEqual([
    409,
    'download_failed',
  ]);
  expect((await editor.get(`/projects/${project.id}/exports`)).items).toHaveLength(2);
});
