import { beforeAll, expect, test } from 'vitest';
import { createProject, exportVersion, makeMedia, saveVersion, upload } from '../support/projects';
import { loudness, soundOf, spoken } from '../support/sound';
import { useServer } from '../support/useServer';

const server = useServer();
let editor;

beforeAll(async () => {
  editor = await server.signIn();
});

const music = (version, source) =>
  makeMedia('flac', ['-f', 'lavfi', '-i', source]).then((path) =>
    upload(editor, path, { kind: 'audio', projectId: version.projectId }),
  );
const exportedSound = async (version) => soundOf((await exportVersion(editor, version)).bytes);

/** The level of one pitch between two times, whatever else sounds with it. */
function levelAt(sound, hertz, fromMs, toMs) {
  let [sine, cosine] = [0, 0];
  for (let at = fromMs * 48; at < toMs * 48; at++) {
    sine += sound[at] * Math.sin((2 * Math.PI * hertz * at) / 48_000);
    cosine += sound[at] * Math.cos((2 * Math.PI * hertz * at) / 48_000);
  }
  return (2 * Math.hypot(sine, cosine)) / ((toMs - fromMs) * 48);
}

test('an export holds the clips, the looping music and the speech that it sinks under', async () => {
  const { version, asset } = await createProject(editor, { seconds: 5, size: '64x64', color: 'navy' });
  const track = await music(version, "aevalsrc='0.4*sin(2*PI*15000*t)':s=44100:d=1.5");
  const saved = await saveVersion(editor, version, {
    clips: [
      { assetId: asset.id, inMs: 0, outMs: 1000, volume: 2 },
      { assetId: asset.id, inMs: 1000, outMs: 5000, muted: true },
    ],
    music: { assetId: track.id, volume: 0.5 },
    speech: [{ id: 'line', text: 'Order ahead', voice: 'default', startMs: 2000 }],
  });
  const sound = await exportedSound(saved);
  const share = (level) => Math.round(level * 100) / 100;
  expect(
    [
      [200, 800],
      [1100, 1400],
    ].map((times) => share(levelAt(sound, 440, ...times))),
  ).toEqual([0.25, 0]);
  expect(
    [
      [200, 800],
      [2100, 2500],
      [4600, 4900],
    ].map((times) => share(levelAt(sound, 15_000, ...times))),
  ).toEqual([0.2, 0.05, 0.2]);
  expect(loudness(sound, 2100, 2500)).toBeGreaterThan(0.07);
});

test('sound from minute 30 of a long file is in place to the millisecond', async () => {
  const { version } = await createProject(editor, { seconds: 2, size: '64x64', color: 'navy', sound: false });
  const track = await music(version, 'sine=f=1000:r=8000:d=0.5,adelay=1799000');
  const saved = await saveVersion(editor, version, {
    music: { assetId: track.id, volume: 1, fromMs: 1_798_250, loop: false },
  });
  const onsetMs = (await exportedSound(saved)).findIndex((value) => Math.abs(value) > 0.05) / 48;
  expect(Math.abs(onsetMs - 750)).toBeLessThan(1);
});

test('a version whose speech failed is neither exported, sent, nor put up for approval', async () => {
  const { version, project } = await createProject(editor);
  const speech = [{ id: 'line', text: 'Hello', voice: 'gone', startMs: 1000 }];
  const saved = await saveVersion(editor, version, { speech });
  await spoken(editor, project.id, 'Hello', 'gone');
  await editor.put(`/projects/${project.id}/approval-plan`, {
    stages: [{ name: 'Client', rule: 'anyone', approvers: [{ name: 'Rin' }] }],
  });

  await expect(exportVersion(editor, saved)).rejects.toThrow('The speech at 00:01');
  await expect(editor.post(`/versions/${saved.id}/approval`, {})).rejects.toThrow('The speech at 00:01');
  await expect(editor.post('/share-links', { projectId: project.id, versionId: saved.id })).rejects.toThrow(
    'The speech at 00:01',
  );
});
