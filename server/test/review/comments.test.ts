import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { saveVersion } from '../support/projects';
import { useServer } from '../support/useServer';
import { aDrawing, inReview, join, newsTo, send, share, subscribe } from './reviewing';

const server = useServer();
const feedback = async (editor, version, query = '') =>
  (await editor.get(`/versions/${version.id}/comments${query}`)).items;

it('stores plain text and a clamped drawing, and tells the editor', async () => {
  const { editor, version, link, rin } = await inReview(server);
  const socket = await server.socket({ token: editor.token });
  const annotation = {
    strokes: [
      {
        color: '#f00',
        width: 4,
        points: [
          [-1, 0.5],
          [0.25, 7],
        ],
      },
    ],
  };
  const { id } = await rin.say(' <b>brighter</b> here\r\n', { timeMs: 1234, annotation });
  expect(await socket.next('comment.created')).toMatchObject({ itemId: id, actorName: 'Rin', timeMs: 1234 });
  expect(await feedback(editor, version)).toMatchObject([
    {
      authorName: 'Rin',
      shareLinkId: link.id,
      text: '<b>brighter</b> here',
      annotation: {
        strokes: [
          {
            points: [
              [0, 0.5],
              [0.25, 1],
            ],
          },
        ],
      },
      unread: true,
    },
  ]);
  socket.close();
});

it('refuses a bad comment, naming the field, and does not count it', async () => {
  const { version, link, rin } = await inReview(server);
  const cases = [
    [{ timeMs: 2001 }, 'timeMs'],
    [{ timeMs: -1 }, 'timeMs'],
    [{ timeMs: undefined }, 'timeMs'],
    [{ endMs: 500 }, 'endMs'],
    [{ endMs: 2001 }, 'endMs'],
    [{ text: ' \n' }, 'text'],
    [{ text: 'あ'.repeat(1001) }, 'text'],
    [{ annotation: { strokes: Array(51).fill(aDrawing.strokes[0]) } }, 'annotation.strokes'],
  ];
  for (const [fields, field] of cases) {
    const { status, body } = await rin.call('POST', `${link.path}/comments`, {
      versionId: version.id,
      timeMs: 500,
      text: 'a',
      ...fields,
    });
    expect([status, body.error.field]).toEqual([400, field]);
  }
  for (let n = 0; n < 30; n++) await rin.say('🙂'.repeat(1000), { timeMs: n ? 2000 : 0 });
});

it('lets exactly 30 concurrent comments through a link, and says when to try again', async () => {
  const { editor, version, link, rin } = await inReview(server);
  const aoi = await join(server, link, 'Aoi');
  const body = { versionId: version.id, timeMs: 0, text: 'more' };
  const answers = await Promise.all(
    Array.from({ length: 44 }, (_, n) => (n % 2 ? rin : aoi).call('POST', `${link.path}/comments`, body)),
  );
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(14);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect(refused[0].body.error.message).toMatch(/Try again in \d+ minutes/);
  const posted = await feedback(editor, version);
  expect(posted).toHaveLength(30);

  await editor.post(`/versions/${version.id}/comments`, {
    parentId: posted[0].id,
    text: 'The team is not limited',
  });
  await (await join(server, await share(editor, version))).say('Nor is another link');
});

it('posts a retried comment once', async () => {
  const { version, link, rin } = await inReview(server);
  const post = () =>
    rin.post(
      `${link.path}/comments`,
      { versionId: version.id, timeMs: 0, text: 'once' },
      { 'idempotency-key': 'k' },
    );
  const answers = await Promise.all([post(), post(), post()]);
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await rin.read()).toHaveLength(1);
});

it('takes a comment that is sent again under its id as a correction, even at the limit', async () => {
  const { link, rin } = await inReview(server);
  const id = randomUUID();
  await rin.say('bright', { id });
  await expect((await join(server, link, 'Aoi')).say('mine now', { id })).rejects.toThrow('409');
  for (let n = 1; n < 30; n++) await rin.say('more', { timeMs: 1000 });
  await rin.say('brighter here', { id, timeMs: 750, annotation: aDrawing });
  const listed = await rin.read();
  expect(listed).toHaveLength(30);
  expect(listed[0]).toMatchObject({ id, text: 'brighter here', timeMs: 750, annotation: aDrawing });
});

it('pages through comments in the order of their times', async () => {
  const { editor, version, rin } = await inReview(server);
  for (const timeMs of [900, 100, 900, 500, 0]) await rin.say('a', { timeMs });
  const times = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await editor.get(`/versions/${version.id}/comments?limit=2&cursor=${cursor}`);
    times.push(...page.items.map(({ timeMs }) => timeMs));
    cursor = page.nextCursor;
  }
  expect(times).toEqual([0, 100, 500, 900, 900]);
});

it('lets only its author reword or delete a comment, and keeps the replies of others', async () => {
  const { editor, version, link, rin } = await inReview(server);
  const otherRin = await join(server, link, 'Rin');
  const { id } = await rin.say('brigter', { annotation: aDrawing });
  const path = `${link.path}/comments/${id}`;
  await expect(otherRin.patch(path, { text: 'mine now' })).rejects.toThrow('403');
  await expect(otherRin.delete(path)).rejects.toThrow('403');
  await expect(editor.patch(`/comments/${id}`, { text: 'mine now' })).rejects.toThrow('403');
  expect(await rin.patch(path, { text: 'brighter' })).toMatchObject({
    text: 'brighter',
    editedAt: expect.any(String),
  });

  const reply = await editor.post(`/versions/${version.id}/comments`, { parentId: id, text: 'Will do' });
  await rin.delete(path);
  expect(await rin.read()).toMatchObject([
    { deleted: true, text: '', annotation: null },
    { text: 'Will do', fromTeam: true, timeMs: 500, parentId: id },
  ]);
  await editor.delete(`/comments/${reply.id}`);
  expect(await feedback(editor, version)).toEqual([]);
});

it('corrects a name on earlier comments too', async () => {
  const { link, rin } = await inReview(server);
  await rin.say('hello');
  await rin.patch(`${link.path}/reviewer`, { name: 'Rin Sato' });
  expect(await rin.read()).toMatchObject([{ authorName: 'Rin Sato' }]);
});

it('lands older comments on the same frame after a cut, and marks those on cut footage', async () => {
  const { editor, version, rin } = await inReview(server);
  await rin.say('gone', { timeMs: 250 });
  await rin.say('kept', { timeMs: 1500, endMs: 1750 });
  const second = await saveVersion(editor, version, {
    clips: [{ ...version.timeline.clips[0], inMs: 1000 }],
  });
  expect(await feedback(editor, second)).toEqual([]);
  expect(await feedback(editor, second, '?include=earlier')).toMatchObject([
    { versionNumber: 1, timeMs: 250, shown: { timeMs: 0, cut: true } },
    { versionNumber: 1, timeMs: 1500, shown: { timeMs: 500, endMs: 750, cut: false } },
  ]);
});

it('tells a reviewer which of their versions did a comment, once it is sent', async () => {
  const { editor, version, link, rin } = await inReview(server);
  const { id } = await rin.say('brighter here');
  expect(await editor.patch(`/comments/${id}`, { resolved: true })).toMatchObject({
    resolved: true,
    resolvedInNumber: null,
  });
  const second = await saveVersion(editor, version);
  const third = await saveVersion(editor, second);
  expect(await feedback(editor, version)).toMatchObject([{ resolvedInNumber: 2 }]);
  expect(await rin.read()).toMatchObject([{ resolved: true, resolvedInNumber: null }]);
  await send(editor, third, link);
  expect(await rin.read()).toMatchObject([{ resolvedInNumber: 3 }]);

  await editor.patch(`/comments/${id}`, { resolved: false });
  await editor.patch(`/comments/${id}`, { resolved: true, inNextVersion: true });
  expect(await rin.read()).toMatchObject([{ resolved: true, resolvedInNumber: null }]);
});

it('keeps unread comments for each user, without their own', async () => {
  const { editor, project, version, rin } = await inReview(server);
  const mate = await server.signIn();
  await server.sql(`insert into project_members (project_id, user_id, role) values ($1, $2, 'member')`, [
    project.id,
    mate.user.id,
  ]);
  const unread = async (user) => (await user.get(`/projects/${project.id}`)).unreadCount;
  const { id } = await rin.say('one');
  await editor.post(`/versions/${version.id}/comments`, { timeMs: 0, text: 'a note' });
  expect([await unread(editor), await unread(mate)]).toEqual([1, 2]);
  await editor.post(`/projects/${project.id}/comments/read`, { commentIds: [id, id] });
  expect([await unread(editor), await unread(mate)]).toEqual([0, 2]);
});

it('exports a spreadsheet without formulas, and markers on the newest cut', async () => {
  const { editor, version, rin } = await inReview(server, { title: '秋/メニュー' });
  const { id } = await rin.say('=1+1,"明るく"', { timeMs: 1500 });
  await editor.post(`/versions/${version.id}/comments`, { parentId: id, text: '＝OK' });
  const second = await saveVersion(editor, version, {
    clips: [{ ...version.timeline.clips[0], inMs: 1000 }],
  });
  const { items } = await editor.get(`/versions/${second.id}/comment-files`);
  const [csv, edl, xml] = await Promise.all(items.map(({ url }) => server.anonymous.call('GET', url)));

  expect(csv.headers.get('content-disposition')).toContain(encodeURIComponent('秋_メニュー v2 comments.csv'));
  const rows = String(csv.body).split('\r\n');
  expect(rows[0]).toMatch(/^\ufeff"Thread","Time"/);
  expect(rows[1]).toContain(`"12","v1","Rin","Comment","'=1+1,""明るく""","Open"`);
  expect(rows[2]).toContain(`"Reply","'＝OK"`);
  expect(String(edl.body)).toContain('01:00:00:12 01:00:00:13');
  expect(String(xml.body)).toContain('<name>Rin</name><in>12</in>');
});

it('mails replies and new versions to a confirmed address, until it is told to stop', async () => {
  const { editor, version, link, rin } = await inReview(server);
  const email = 'rin@example.com';
  const { id } = await rin.say('brighter here');
  const reply = (text) => editor.post(`/versions/${version.id}/comments`, { parentId: id, text });
  await rin.put(`${link.path}/mail`, { email });
  await expect(rin.post(`${link.path}/mail/confirm`, { code: 'wrong' })).rejects.toThrow('wrong_code');
  await reply('before confirming');
  await subscribe(server, link, rin, email);
  expect((await rin.get(link.path)).reviewer.mail).toBe('on');

  await reply('Will do');
  await rin.say('Thanks', { parentId: id });
  await send(editor, await saveVersion(editor, version), link);
  const mails = await newsTo(server, email);
  expect(mails.map(({ subject }) => subject).sort()).toEqual(
    [`${editor.user.displayName} replied on Autumn menu`, 'Version 2 of Autumn menu is ready'].sort(),
  );
  expect(mails[0].text).toContain(link.url);

  const stopUrl = /\S+\/stop/.exec(mails[0].text)[0];
  expect(await (await fetch(stopUrl)).text()).toContain('<form');
  expect((await rin.get(link.path)).reviewer.mail).toBe('on');
  expect((await fetch(stopUrl.replace('/stop', 'x/stop'), { method: 'POST' })).status).toBe(404);
  expect((await fetch(stopUrl, { method: 'POST', body: '' })).status).toBe(200);
  await reply('after stopping');
  expect(await newsTo(server, email)).toHaveLength(2);
  expect(JSON.stringify(await server.sql('select * from reviewers'))).not.toContain(email);
});
