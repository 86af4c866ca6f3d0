import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../../src/core/paths';
import { runCommand } from '../support/command';
import { countFrames, joinLink } from '../support/loop';
import { exportVersion, saveVersion } from '../support/projects';
import { startServer, temporaryFolder } from '../support/server';

// Each folder is a backup that the release of that name made after `goRound`. They are never made again.
const releases = packagePath('server/test/releases');

test.each(readdirSync(releases))('what release %s stored opens whole', async (release) => {
  const env = { DATA_DIR: temporaryFolder() };
  await runCommand(env, 'restore', join(releases, release));
  const server = await startServer(env);
  onTestFinished(() => server.stop());
  const editor = await server.signIn('editor@example.com');

  const [project] = (await editor.get('/projects')).items;
  expect(project).toMatchObject({
    title: 'Autumn menu',
    currentVersionNumber: 3,
    approval: { state: 'approved' },
  });
  const { items: versions } = await editor.get(`/projects/${project.id}/versions`);
  expect(versions.map(({ source }) => source)).toEqual(['ai_apply', 'manual', 'manual']);

  const [link] = (await editor.get(`/projects/${project.id}/share-links`)).items;
  const reviewer = await joinLink(editor, link.url);
  const [comment] = (await reviewer.get(`${reviewer.path}/comments`)).items;
  expect(comment).toMatchObject({
    authorName: 'Rin',
    text: 'brighter here',
    timeMs: 1500,
    annotation: { strokes: [{ width: 8 }] },
  });

  const [exported] = (await editor.get(`/projects/${project.id}/exports`)).items;
  expect(await countFrames(await editor.get(exported.downloadUrl))).toBe(48);
  const next = await saveVersion(editor, versions[0], { texts: [] });
  expect(await countFrames((await exportVersion(editor, next)).bytes)).toBe(48);
});
