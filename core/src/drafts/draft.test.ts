import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeTimelines } from '../changes/mergeTimelines';
import { addTitle, changeText, removeItem } from '../editing/items';
import {
  differsFromAccount,
  hasUnsavedEdits,
  startDraft,
  withAccountEdit,
  withNewestVersion,
  withSaveConfirmed,
  withSaveQueued,
  withSaveSent,
} from './draft';
import { sameData } from '../sameData';

const first = {
  id: 'v1',
  number: 1,
  timeline: {
    canvas: { aspect: 'source', fit: 'fit', fps: 30, sourceRatio: 1 },
    clips: [{ id: 'clip', assetId: '00000000-0000-4000-8000-000000000001', inMs: 0, outMs: 5000 }],
    texts: [],
    speech: [],
    color: { brightness: 0, contrast: 0, saturation: 0 },
  },
};
const titled = (draft, id) => ({ ...draft, timeline: addTitle(draft.timeline, id, id, 0) });
const titles = ({ timeline }) => timeline.texts.map(({ id }) => id).sort();

/** The server's side: versions that merge, keys that repeat their answer, and one draft for the account. */
function makeWorld() {
  const versions = [first];
  const answers = new Map();
  let account = { revision: 0, edit: undefined };

  function save(base, timeline, key) {
    if (answers.has(key)) return answers.get(key);
    const newest = versions.at(-1);
    const merged =
      base === newest
        ? timeline
        : mergeTimelines({ base: base.timeline, theirs: newest.timeline, draft: timeline }).timeline;
    versions.push({ id: `v${newest.number + 1}`, number: newest.number + 1, timeline: merged });
    answers.set(key, versions.at(-1));
    return versions.at(-1);
  }

  function sync(start, { loseAnswer = false } = {}) {
    let draft = account.edit ? withAccountEdit(start, account.revision, account.edit) : start;
    for (let [next] = draft.saves; next; [next] = draft.saves) {
      draft = withSaveSent(draft);
      const isNew = !answers.has(next.key);
      const version = save(draft.base, next.timeline, next.key);
      if (isNew && account.edit && account.revision === draft.saves[0].sentAfter)
        account = { revision: account.revision + 1, edit: { base: version, timeline: version.timeline } };
      if (loseAnswer) return draft;
      draft = withSaveConfirmed(draft, next.key, version);
    }
    if (account.edit) draft = withAccountEdit(draft, account.revision, account.edit);
    draft = withNewestVersion(draft, versions.at(-1));
    if (!differsFromAccount(draft)) return draft;
    account = { revision: account.revision + 1, edit: { base: draft.base, timeline: draft.timeline } };
    return {
      ...draft,
      agreed: { revision: account.revision, baseId: draft.base.id, timeline: draft.timeline },
    };
  }
  return { versions, save, sync };
}

it('loses no edit and doubles no save, in whatever order two devices and a teammate act', () => {
  const step = fc.tuple(
    fc.constantFrom('edit', 'edit', 'save', 'sync', 'sync', 'syncLost', 'see', 'teammate'),
    fc.nat(1),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
      const world = makeWorld();
      const devices = [startDraft(first), startDraft(first)];
      const made = [];
      let saves = 0;
      const pressSave = (draft, key) => {
        if (hasUnsavedEdits(draft)) saves++;
        return withSaveQueued(draft, key);
      };
      steps.forEach(([action, n], index) => {
        const name = `step${index}`;
        if (action === 'edit' || action === 'teammate') made.push(name);
        if (action === 'edit') devices[n] = titled(devices[n], name);
        if (action === 'save') devices[n] = pressSave(devices[n], name);
        if (action === 'sync' || action === 'syncLost')
          devices[n] = world.sync(devices[n], { loseAnswer: action === 'syncLost' });
        if (action === 'see') devices[n] = withNewestVersion(devices[n], world.versions.at(-1));
        if (action === 'teammate') {
          saves++;
          world.save(world.versions.at(-1), titled(world.versions.at(-1), name).timeline, name);
        }
      });

      // The PC goes online once more, and the work is finished on the phone.
      world.sync(devices[0]);
      const phone = world.sync(pressSave(world.sync(devices[1]), 'last'));
      expect(titles(world.versions.at(-1))).toEqual(made.sort());
      expect(world.versions).toHaveLength(saves + 1);
      expect(hasUnsavedEdits(phone)).toBe(false);
    }),
    { numRuns: 1000 },
  );
});

it('carries a deletion and a discarded draft to the other device', () => {
  const { sync } = makeWorld();
  let pc = sync(titled(titled(startDraft(first), 'a'), 'b'));
  let phone = sync(startDraft(first));
  pc = sync({ ...pc, timeline: removeItem(pc.timeline, 'a') });
  phone = sync(titled(phone, 'c'));
  expect(titles(phone)).toEqual(['b', 'c']);
  sync({ ...phone, timeline: first.timeline });
  expect(hasUnsavedEdits(sync(pc))).toBe(false);
});

it('keeps edits made while a save is on its way, and tells its own save from work that arrives', () => {
  const world = makeWorld();
  const sent = withSaveQueued(titled(startDraft(first), 'a'), 'key');
  const edited = { ...sent, timeline: changeText(sent.timeline, 'a', { y: 0.1 }) };
  expect(world.sync(edited)).toMatchObject({
    base: { number: 2 },
    timeline: { texts: [{ y: 0.1 }] },
    arrivals: 0,
  });

  const late = withSaveQueued(titled(startDraft(first), 'b'), 'late');
  const merged = withSaveConfirmed(late, 'late', world.save(first, late.timeline, 'late'));
  expect([merged.base.number, merged.arrivals, titles(merged)]).toEqual([3, 1, ['a', 'b']]);
});

it('does not offer saved edits to another device as unsaved', () => {
  const { sync, save, versions } = makeWorld();
  sync(withSaveQueued(sync(titled(startDraft(first), 'a')), 'key'));
  const moved = save(versions[1], changeText(versions[1].timeline, 'a', { y: 0.2 }), 'teammate');
  const pc = sync(startDraft(moved));
  expect([pc.base.number, hasUnsavedEdits(pc), pc.timeline.texts[0].y]).toEqual([3, false, 0.2]);
});

it('does not bring back what was saved on another device and then deleted', () => {
  const { sync, save, versions } = makeWorld();
  const pc = sync(titled(startDraft(first), 'wrong'));
  const phone = withSaveQueued(titled(sync(startDraft(first)), 'mine'), 'phone');
  sync(withSaveQueued(pc, 'pc'));
  save(versions[1], removeItem(versions[1].timeline, 'wrong'), 'teammate');
  expect(titles(sync(phone).base)).toEqual(['mine']);
});

it('leaves no older draft behind when the app closes as a save leaves', () => {
  const { sync, versions } = makeWorld();
  sync(withSaveQueued(titled(sync(titled(startDraft(first), 'a')), 'b'), 'key'), { loseAnswer: true });
  const phone = sync(startDraft(versions[1]));
  expect([titles(phone), hasUnsavedEdits(phone)]).toEqual([['a', 'b'], false]);
});

it('says what it replaces when it takes in a draft on a newer version', () => {
  const second = { ...titled(first, 'a'), id: 'v2', number: 2 };
  const worded = (content) => changeText(second.timeline, 'a', { content });
  const third = { id: 'v3', number: 3, timeline: worded('theirs') };
  const told = [];
  withAccountEdit(
    { ...startDraft(second), timeline: worded('mine') },
    1,
    titled({ base: third, ...third }, 'b'),
    (changes) => told.push(...changes),
  );
  expect(told).toMatchObject([{ kind: 'text_reworded', values: { words: 'theirs' } }]);
});

it('compares as stored JSON does', () => {
  expect(sameData({ a: 1, b: [{ c: undefined }] }, { b: [{}], a: 1 })).toBe(true);
  expect(sameData({ a: [1] }, { a: [1, 2] })).toBe(false);
  expect(sameData({ a: 0 }, {})).toBe(false);
});
