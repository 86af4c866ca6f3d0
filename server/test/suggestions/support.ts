import { aText, createProject, makeMedia, saveVersion, upload } from '../support/projects';
import { until } from '../support/until';

/** Three shots of 4 s with music, a title in the first and a price in the last. */
export async function promo(editor) {
  const {
    project,
    version: first,
    asset,
  } = await createProject(editor, { seconds: 12, size: '90x160', fps: 25 });
  const song = await makeMedia('m4a', ['-f', 'lavfi', '-i', 'sine=frequency=220:duration=3']);
  const music = await upload(editor, song, { kind: 'audio', projectId: project.id });
  const version = await saveVersion(editor, first, {
    clips: [0, 1, 2].map((n) => ({
      id: `shot${n}`,
      assetId: asset.id,
      inMs: n * 4000,
      outMs: n * 4000 + 4000,
    })),
    texts: [
      aText({ content: 'Summer Lemonade', startMs: 0, endMs: 3000 }),
      aText({ id: 'price', content: '$3.00', startMs: 9000, endMs: 10_000, y: 0.7, sizePt: 50 }),
    ],
    music: { assetId: music.id, volume: 0.8 },
  });
  const path = `/projects/${project.id}/suggestions`;
  const finished = (run) =>
    until(
      async () => {
        const current = await editor.get(`/suggestion-runs/${run.id}`);
        return current.status !== 'running' && current;
      },
      'the run',
      { limitMs: 600_000 },
    );
  return {
    project,
    version,
    path,
    comment: (timeMs, text, more = {}, on = version) =>
      editor.post(`/versions/${on.id}/comments`, { timeMs, text, ...more }),
    generate: async () => finished(await editor.post(path)),
    async approve(cards) {
      for (const { id } of cards) await editor.post(`/suggestions/${id}/approve`);
    },
    apply: () => editor.post(`${path}/apply`),
    board: () => editor.get(path),
    resolvedIds: async () =>
      (await editor.get(`/versions/${version.id}/comments`)).items
        .filter(({ resolved }) => resolved)
        .map(({ id }) => id),
  };
}

export const textOf = (version, id) => version.timeline.texts.find((text) => text.id === id);
