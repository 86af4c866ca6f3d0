import { cutRange } from '@core/editing/cuts';
import { changeText } from '@core/editing/items';
import { beforeAll, expect, test } from 'vitest';
import { saveVersion } from '../support/projects';
import { useServer } from '../support/useServer';
import { promo, textOf } from './support';

const server = useServer();
let editor;
beforeAll(async () => {
  editor = await server.signIn();
});

test('an approved card becomes one version, and only its comment is resolved', async () => {
  const video = await promo(editor);
  const dark = await video.comment(5000, 'brighter here');
  const loud = await video.comment(1000, 'BGMが大きすぎます');
  const praise = await video.comment(1000, 'Love it!');

  const run = await video.generate();
  expect(run).toMatchObject({ status: 'done', droppedCount: 0 });
  expect(run.suggestions).toMatchObject([
    {
      commentIds: [dark.id],
      status: 'proposed',
      summary: 'Brighten the shot at 00:04–00:08',
      patch: { op: 'set', targetId: 'shot1', field: 'brightness' },
    },
    { commentIds: [loud.id], summary: 'Turn down the music' },
  ]);
  expect((await video.board()).needsPerson).toEqual([{ commentId: praise.id, reason: 'no_edit' }]);
  await expect(video.apply()).rejects.toThrow(': 409 ');

  await video.approve([run.suggestions[0]]);
  const applied = await video.apply();
  expect(applied).toMatchObject({ number: 3, source: 'ai_apply', note: 'Made this part brighter' });
  expect(applied.timeline.clips.map(({ color }) => color?.brightness > 0)).toEqual([false, true, false]);
  expect(applied.timeline.music.volume).toBe(0.8);
  expect(await video.resolvedIds()).toEqual([dark.id]);
  await expect(editor.post(`/suggestions/${run.suggestions[0].id}/reject`)).rejects.toThrow(': 409 ');
});

test('the frames of a card differ, and the preview saves nothing', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'move the title to the top');
  const [card] = (await video.generate()).suggestions;
  const picture = async (url) => {
    const response = await fetch(url);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    return Buffer.from(await response.arrayBuffer());
  };
  const [before, after] = [await picture(card.preview.beforeUrl), await picture(card.preview.afterUrl)];
  expect(before.equals(after)).toBe(false);

  await video.approve([card]);
  const preview = await editor.get(`${video.path}/preview`);
  expect(await (await fetch(preview.streamUrl)).text()).toContain('#EXTM3U');
  expect((await editor.get(`/projects/${video.project.id}`)).currentVersionNumber).toBe(2);
});

test('agreeing comments share a card, and a comment with an undecided card stays open', async () => {
  const video = await promo(editor);
  const both = await video.comment(9500, 'make the price bigger and turn the music down');
  const one = await video.comment(9600, 'the price is too small');
  const { suggestions } = await video.generate();
  expect(suggestions.map(({ commentIds }) => commentIds)).toEqual([[both.id, one.id], [both.id]]);

  await video.approve([suggestions[0]]);
  await video.apply();
  expect(await video.resolvedIds()).toEqual([one.id]);
  expect((await video.generate()).suggestions).toEqual([]);
  await video.approve([suggestions[1]]);
  expect(textOf(await video.apply(), 'price').sizePt).toBe(suggestions[0].patch.value);
  expect(await video.resolvedIds()).toHaveLength(2);
});

test('generating again repeats no open or rejected card, and reads no resolved comment', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'make the title red');
  await video.comment(1000, 'music is too loud');
  const done = await video.comment(5000, 'too dark');
  await editor.patch(`/comments/${done.id}`, { resolved: true });
  const { suggestions } = await video.generate();
  expect(suggestions).toHaveLength(2);
  await editor.post(`/suggestions/${suggestions[0].id}/reject`);

  expect((await video.generate()).suggestions).toEqual([]);
  const second = await video.comment(2000, 'please lower the music');
  await Promise.all([video.generate(), video.generate()]);
  expect((await video.board()).items).toMatchObject([
    { id: suggestions[0].id, status: 'rejected' },
    { id: suggestions[1].id, commentIds: [expect.any(String), second.id] },
  ]);
});

test('a run reads 100 comments at most, and the next reads the rest', async () => {
  const video = await promo(editor);
  for (let n = 0; n < 100; n++) await video.comment(1000, `Nice work ${n}`);
  await video.comment(1000, 'make the title bigger');
  expect(await video.generate()).toMatchObject({ commentCount: 100, suggestions: [] });
  expect((await video.board()).newCommentCount).toBe(1);
  expect((await video.generate()).suggestions).toHaveLength(1);
});

test('a request that gives no valid patch is dropped and counted', async () => {
  const video = await promo(editor);
  const everything = await video.comment(0, 'cut 0:00-0:12');
  await video.comment(1000, 'the voiceover starts too early');
  expect(await video.generate()).toMatchObject({ suggestions: [], droppedCount: 2 });
  expect((await video.board()).needsPerson).toContainEqual({ commentId: everything.id, reason: 'dropped' });
});

test('of two approved cards on one field, the later wins after a warning', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'make the title red');
  await video.comment(1000, 'make the title blue');
  const [red, blue] = (await video.generate()).suggestions;
  await video.approve([blue, red]);
  expect((await video.board()).items.map(({ overruledBy }) => overruledBy)).toEqual([null, red.id]);
  expect(textOf(await video.apply(), 'title').color).toBe(red.patch.value);
});

test('several cuts and a timed edit all land where they were meant', async () => {
  const video = await promo(editor);
  await video.comment(3000, 'cut 0:03-0:04');
  await video.comment(9500, 'keep the price up until 0:11');
  await video.comment(6000, 'remove 6s to 8s');
  await video.approve((await video.generate()).suggestions);
  const applied = await video.apply();
  expect(applied.timeline.clips.map(({ inMs, outMs }) => [inMs, outMs])).toEqual([
    [0, 3000],
    [4000, 6000],
    [8000, 12_000],
  ]);
  expect(textOf(applied, 'price')).toMatchObject({ startMs: 6000, endMs: 8000 });
});

test('a comment on an older version finds its footage, and starts from the newest values', async () => {
  const video = await promo(editor);
  await video.comment(5000, 'cut this shot');
  await video.comment(9500, 'bigger please');
  await saveVersion(
    editor,
    video.version,
    changeText(cutRange(video.version.timeline, 0, 2000), 'price', { sizePt: 100 }),
  );
  await video.approve((await video.generate()).suggestions);
  const applied = await video.apply();
  expect(applied.timeline.clips.map(({ id }) => id)).toEqual(['shot0', 'shot2']);
  expect(textOf(applied, 'price').sizePt).toBeGreaterThan(100);
});

test('a card whose target changes after its approval is flagged, and waits for another', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'make the title bigger');
  await video.comment(9500, 'make the price red');
  const cards = (await video.generate()).suggestions;
  await video.approve(cards);
  await saveVersion(editor, video.version, { texts: [{ ...textOf(video.version, 'title'), sizePt: 60 }] });

  expect((await video.board()).items.map(({ target }) => target)).toEqual(['changed', 'gone']);
  await expect(video.apply()).rejects.toThrow(': 409 ');
  await expect(video.approve([cards[1]])).rejects.toThrow(': 409 ');
  await video.approve([cards[0]]);
  expect(textOf(await video.apply(), 'title').sizePt).toBe(cards[0].patch.value);
});

test('a value can be adjusted within its limits, and two presses of Apply make one version', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'music is too loud');
  const [card] = (await video.generate()).suggestions;
  for (const value of [1.5, 0.8, 'loud'])
    await expect(editor.patch(`/suggestions/${card.id}`, { value })).rejects.toThrow(': 400 ');
  expect(await editor.patch(`/suggestions/${card.id}`, { value: 0.25 })).toMatchObject({
    detail: '80% → 25%',
  });
  await video.approve([card]);
  const outcomes = await Promise.allSettled([video.apply(), video.apply()]);
  expect(outcomes.flatMap((outcome) => outcome.value?.timeline.music.volume ?? [])).toEqual([0.25]);
});

test('strangers see no run and decide on no card', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'music is too loud');
  const run = await video.generate();
  const stranger = await server.signIn();
  await expect(stranger.get(`/suggestion-runs/${run.id}`)).rejects.toThrow(': 404 ');
  await expect(stranger.post(`/suggestions/${run.suggestions[0].id}/approve`)).rejects.toThrow(': 404 ');
});

test('a comment whose card lost a conflict is resolved, but not as done in that version', async () => {
  const video = await promo(editor);
  const comments = [
    await video.comment(1000, 'make the title red'),
    await video.comment(1100, 'make the title yellow'),
  ];
  await video.approve((await video.generate()).suggestions);
  const { number } = await video.apply();
  expect(await Promise.all(comments.map(({ id }) => editor.get(`/comments/${id}`)))).toMatchObject([
    { resolved: true, resolvedInNumber: null },
    { resolved: true, resolvedInNumber: number },
  ]);
});

test('rewording a comment takes back the cards that only it asked for, and reopens it once it was done', async () => {
  const video = await promo(editor);
  const changed = await video.comment(1000, 'too dark, and the music is too loud');
  const steady = await video.comment(2000, 'music is too loud');
  await video.approve((await video.generate()).suggestions);
  await editor.patch(`/comments/${changed.id}`, { text: 'too bright' });
  expect((await video.board()).items).toMatchObject([{ commentIds: [steady.id], status: 'approved' }]);

  await video.approve((await video.generate()).suggestions);
  expect((await video.apply()).timeline.clips[0].color.brightness).toBeLessThan(0);
  expect(await editor.patch(`/comments/${changed.id}`, { text: 'still too bright' })).toMatchObject({
    resolved: false,
    resolvedInNumber: null,
  });
});

test('a comment that also asks for something beyond the tools stays open, and gets no second card', async () => {
  const video = await promo(editor);
  const { id } = await video.comment(1000, 'make the title bigger, and blur the number plate');
  await video.approve((await video.generate()).suggestions);
  await video.apply();
  expect((await video.board()).needsPerson).toEqual([{ commentId: id, reason: 'beyond_tools' }]);
  expect((await video.generate()).suggestions).toEqual([]);
});

test('a new comment that asks for what was rejected is listed for a person', async () => {
  const video = await promo(editor);
  await video.comment(1000, 'make the title bigger');
  await editor.post(`/suggestions/${(await video.generate()).suggestions[0].id}/reject`);
  const { id } = await video.comment(1000, 'the title is too small');
  expect((await video.generate()).suggestions).toEqual([]);
  expect((await video.board()).needsPerson).toEqual([{ commentId: id, reason: 'rejected' }]);
});
