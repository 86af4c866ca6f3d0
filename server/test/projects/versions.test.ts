import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { aText, createProject, makeMedia, saveVersion, upload } from '../support/projects';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer();
let editor;
beforeAll(async () => (editor = await server.signIn()));

const refusal = async (base, changes) => {
  const body = { baseVersionId: base.id, timeline: { ...base.timeline, ...changes } };
  const answer = await editor.call('POST', `/projects/${base.projectId}/versions`, body);
  return { status: answer.status, ...answer.body.error };
};

test('a project starts at version 1 with the whole video, and is listed', async () => {
  const { project, version, asset } = await createProject(editor, { title: '  Autumn\nmenu ' });
  expect(version).toMatchObject({ number: 1, source: 'manual', durationMs: 2000 });
  expect(version.timeline.clips).toMatchObject([{ assetId: asset.id, inMs: 0, outMs: 2000 }]);
  expect(version.timeline.canvas).toEqual({ aspect: 'source', fit: 'fit', fps: 24, sourceRatio: 180 / 320 });
  expect((await editor.get('/projects')).items[0]).toMatchObject({
    id: project.id,
    title: 'Autumn menu',
    currentVersionNumber: 1,
  });
});

test("the spec's timeline saves as written, and gets clip ids and a canvas", async () => {
  const { version, asset } = await createProject(editor);
  const clips = [0, 1000].map((inMs) => ({ assetId: asset.id, inMs, outMs: inMs + 500 }));
  const timeline = {
    clips,
    texts: [aText()],
    music: null,
    color: { brightness: 0, contrast: 0, saturation: 0 },
    speech: [],
  };
  const saved = await editor.post(`/projects/${version.projectId}/versions`, {
    baseVersionId: version.id,
    timeline,
  });
  expect(new Set(saved.timeline.clips.map(({ id }) => id)).size).toBe(2);
  expect(saved).toMatchObject({
    number: 2,
    merge: null,
    timeline: { canvas: version.timeline.canvas, texts: [aText()] },
  });
});

test('concurrent saves are numbered without gaps, and none undoes another', async () => {
  const { version, project } = await createProject(editor);
  const saves = await Promise.all(
    Array.from({ length: 24 }, (_, n) => saveVersion(editor, version, { texts: [aText({ id: `t${n}` })] })),
  );
  expect(saves.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 24 }, (_, n) => n + 2),
  );
  expect(saves.find(({ number }) => number === 25).timeline.texts).toHaveLength(24);

  const first = await editor.get(`/projects/${project.id}/versions?limit=20`);
  const second = await editor.get(`/projects/${project.id}/versions?limit=20&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual(
    Array.from({ length: 25 }, (_, n) => 25 - n),
  );
  expect(second.nextCursor).toBeNull();
});

test('a draft of an older version wins a clash, and the notice says what it replaced', async () => {
  const base = await saveVersion(editor, (await createProject(editor)).version, { texts: [aText()] });
  await saveVersion(editor, base, { texts: [aText({ y: 0.1, sizePt: 120 })] });
  const merged = await saveVersion(editor, base, { texts: [aText({ y: 0.9 })] });
  expect(merged.timeline.texts).toEqual([aText({ y: 0.9, sizePt: 120 })]);
  expect(merged.merge).toEqual({
    ontoNumber: 3,
    authorName: editor.user.displayName,
    clashes: ['Moved “Order ahead” up'],
    displaced: [],
  });
});

test('an Idempotency-Key makes repeats, also simultaneous ones, one save', async () => {
  const { version, project } = await createProject(editor);
  const save = (note) =>
    editor.call(
      'POST',
      `/projects/${project.id}/versions`,
      { baseVersionId: version.id, timeline: version.timeline, note },
      { 'idempotency-key': 'k' },
    );
  const answers = await Promise.all([save('a'), save('a'), save('a')]);
  expect(answers.map(({ body }) => body.number)).toEqual([2, 2, 2]);
  expect((await save('b')).status).toBe(422);
});

test('a restore copies a version, which itself can never change', async () => {
  const { version } = await createProject(editor);
  await saveVersion(editor, version, { texts: [aText()] });
  expect(await editor.post(`/versions/${version.id}/restore`)).toMatchObject({
    number: 3,
    source: 'restore',
    timeline: version.timeline,
  });
  await expect(server.sql(`update versions set note = 'x' where id = $1`, [version.id])).rejects.toThrow(
    'cannot be changed',
  );
});

test('values out of range, and footage of another project, are refused by name', async () => {
  const { version } = await createProject(editor);
  const other = await createProject(editor);
  expect(await refusal(version, { texts: [aText({ x: 1.5 })] })).toMatchObject({
    status: 400,
    field: 'timeline.texts.0.x',
  });
  expect(await refusal(version, { texts: [aText({ endMs: 9000 })] })).toMatchObject({
    status: 400,
    code: 'text_past_end',
  });
  expect(await refusal(version, { clips: [{ ...version.timeline.clips[0], outMs: 5000 }] })).toMatchObject({
    code: 'clip_past_source',
  });
  expect(await refusal(version, { clips: other.version.timeline.clips })).toMatchObject({
    code: 'video_not_in_project',
  });
  expect((await editor.get(`/projects/${version.projectId}`)).currentVersionNumber).toBe(1);
});

test('search takes its words as text, whatever their case and width', async () => {
  const { project } = await createProject(editor, { title: '50% Café ｾｰﾙ' });
  const hits = async (words) =>
    (await editor.get(`/projects?search=${encodeURIComponent(words)}`)).items.map(({ id }) => id);
  for (const words of ['%', 'CAFÉ', 'セール', '５０']) expect(await hits(words)).toEqual([project.id]);
  expect(await hits('_')).toEqual([]);
});

test('members hear of a new version, and strangers neither hear nor read it', async () => {
  const { version, project } = await createProject(editor);
  const stranger = await server.signIn();
  const [mine, theirs] = [
    await server.socket({ token: editor.token }),
    await server.socket({ token: stranger.token }),
  ];
  await saveVersion(editor, version);
  expect(await mine.next('revision.completed')).toMatchObject({ projectId: project.id, versionNumber: 2 });
  expect(theirs.messages).toEqual([{ type: 'ready' }]);
  expect((await stranger.call('GET', `/versions/${version.id}`)).status).toBe(404);
});

test('deleting a project removes its media', async () => {
  const { project, asset } = await createProject(editor);
  const file = join(server.dataDir, 'media', asset.storageKey);
  expect(existsSync(file)).toBe(true);
  await editor.delete(`/projects/${project.id}`);
  expect((await editor.call('GET', `/projects/${project.id}`)).status).toBe(404);
  await until(() => !existsSync(file));
});

test('a text and music that a teammate removed stay removed, though the draft still has them', async () => {
  const { version, asset } = await createProject(editor);
  const base = await saveVersion(editor, version, {
    texts: [aText()],
    music: { assetId: asset.id, volume: 0.5 },
  });
  await saveVersion(editor, base, { texts: [], music: null });
  const { timeline, merge } = await saveVersion(editor, base, { color: { contrast: 0.2 } });
  expect([timeline.texts, timeline.music, merge.clashes]).toEqual([[], undefined, []]);
});

test('speech that is sent again with the voice `default` does not undo its deletion', async () => {
  const speech = [{ id: 'line', text: 'Hello there', voice: 'default', startMs: 0 }];
  const base = await saveVersion(editor, (await createProject(editor)).version, { speech });
  await saveVersion(editor, base, { speech: [] });
  const merged = await saveVersion(editor, base, { speech, texts: [aText()] });
  expect([merged.timeline.speech, merged.merge.clashes]).toEqual([[], []]);
});

test("optional fields may be null, and one's own upload needs no project until it is used", async () => {
  const { version, asset } = await createProject(editor);
  const tone = await makeMedia('wav', ['-f', 'lavfi', '-i', 'sine=d=1']);
  const musicOf = async (client) => ({
    assetId: (await upload(client, tone, { kind: 'audio', projectId: null })).id,
    volume: 0.5,
  });
  const music = await musicOf(editor);
  const clips = [{ id: null, assetId: asset.id, inMs: 0, outMs: 1000, volume: null }];
  const saved = await saveVersion(editor, version, { clips, music, canvas: null }, null);
  expect(saved).toMatchObject({ note: '', durationMs: 1000, timeline: { music } });
  expect(await refusal(saved, { clips: null })).toMatchObject({ status: 400, field: 'timeline.clips' });
  expect(await refusal(saved, { music: await musicOf(await server.signIn()) })).toMatchObject({
    code: 'music_not_in_project',
  });
});
