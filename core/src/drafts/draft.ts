/** How a device's draft takes in saves, newer versions and the same person's edits on other devices. */
import type { TimelineChange } from '../changes/change';
import { mergeTimelines } from '../changes/mergeTimelines';
import { timeMapper } from '../timeline/timeMapping';
import type { Timeline } from '../timeline/timeline.schema';
import { sameData } from '../sameData';

export interface BaseVersion {
  id: string;
  number: number;
  timeline: Timeline;
}

interface UnsavedEdit {
  base: BaseVersion;
  timeline: Timeline;
}

/** A press of Save that the server has not confirmed. Sending it again with its key makes no second version. */
interface QueuedSave {
  key: string;
  timeline: Timeline;
  note?: string;
  /** Set before it is first sent, to the account's revision that it includes. From then on it must not change. */
  sentAfter?: number;
}

export interface Draft extends UnsavedEdit {
  playheadMs: number;
  /** Oldest first. Only the first has been sent, on `base`. */
  saves: QueuedSave[];
  /** What this device and the account last agreed on. */
  agreed: { revision: number; baseId: string; timeline: Timeline };
  /** Rises whenever work from elsewhere enters the timeline. */
  arrivals: number;
}

export const startDraft = (version: BaseVersion): Draft => ({
  base: version,
  timeline: version.timeline,
  playheadMs: 0,
  saves: [],
  agreed: { revision: 0, baseId: version.id, timeline: version.timeline },
  arrivals: 0,
});

const isEdited = ({ base, timeline }: UnsavedEdit) => !sameData(timeline, base.timeline);

/** The timeline that Save last stood for, confirmed or not. */
export const lastSaved = (draft: Draft): Timeline => draft.saves.at(-1)?.timeline ?? draft.base.timeline;

export const hasUnsavedEdits = (draft: Draft): boolean => !sameData(draft.timeline, lastSaved(draft));

/** A save changes only the base, and until the account hears of it, other devices take the edit for unsaved. */
export const differsFromAccount = ({ base, timeline, agreed }: Draft): boolean =>
  base.id !== agreed.baseId || !sameData(timeline, agreed.timeline);

type OnReplaced = (theirs: TimelineChange[]) => void;

function combine(ancestor: Timeline, theirs: Timeline, mine: Timeline, onReplaced?: OnReplaced): Timeline {
  if (sameData(mine, ancestor)) return theirs;
  if (sameData(theirs, ancestor) || sameData(theirs, mine)) return mine;
  const { timeline, replaced } = mergeTimelines({ base: ancestor, theirs, draft: mine });
  if (replaced.length > 0) onReplaced?.(replaced);
  return timeline;
}

function arrive(draft: Draft, base: BaseVersion, timeline: Timeline): Draft {
  if (sameData(timeline, draft.timeline)) return { ...draft, base };
  const playheadMs = timeMapper(draft.timeline, timeline)(draft.playheadMs).timeMs;
  return { ...draft, base, timeline, playheadMs, arrivals: draft.arrivals + 1 };
}

/** An untouched draft moves on to a newer version. An edited one keeps its base, and is merged when saved. */
export const canMoveOn = (draft: Draft, newestNumber: number): boolean =>
  newestNumber > draft.base.number && draft.saves.length === 0 && !isEdited(draft);

export const withNewestVersion = (draft: Draft, version: BaseVersion): Draft =>
  canMoveOn(draft, version.number) ? arrive(draft, version, version.timeline) : draft;

export const withSaveQueued = (draft: Draft, key: string, note?: string): Draft =>
  hasUnsavedEdits(draft)
    ? { ...draft, saves: [...draft.saves, { key, timeline: draft.timeline, note }] }
    : draft;

export function withSaveSent(draft: Draft): Draft {
  const [first, ...later] = draft.saves;
  return first ? { ...draft, saves: [{ sentAfter: draft.agreed.revision, ...first }, ...later] } : draft;
}

/** The save with this key became `version`. Later saves and edits carry over onto it. */
export function withSaveConfirmed(draft: Draft, key: string, version: BaseVersion): Draft {
  const [sent, ...later] = draft.saves;
  if (sent?.key !== key) return draft;
  const carry = (timeline: Timeline) => combine(sent.timeline, version.timeline, timeline);
  const saves = later.map((save) => ({ ...save, timeline: carry(save.timeline) }));
  const next = arrive({ ...draft, saves }, version, carry(draft.timeline));
  // With no version in between, the server has only filled in defaults, and that is nobody else's work.
  return version.number === draft.base.number + 1 ? { ...next, arrivals: draft.arrivals } : next;
}

/** Takes in what another device stored. When both have unsaved edits, both are kept, and this device wins a clash. */
export function withAccountEdit(
  draft: Draft,
  revision: number,
  other: UnsavedEdit,
  onReplaced?: OnReplaced,
): Draft {
  if (revision === draft.agreed.revision || draft.saves[0]?.sentAfter !== undefined) return draft;
  const agreed = { revision, baseId: other.base.id, timeline: other.timeline };
  const [older, newer] = other.base.number < draft.base.number ? [other, draft] : [draft, other];
  // A device on an older base may never have seen what this one agreed on and then saved.
  const agreedByBoth = older === draft && draft.agreed.baseId === draft.base.id;
  const ancestor = agreedByBoth ? draft.agreed.timeline : older.base.timeline;
  // Saved from the old base, the edits that both devices had would pass for new, and undo what came after them.
  const sharedEditsMovedOn =
    other.base.number > draft.base.number && !sameData(ancestor, draft.base.timeline);

  if (draft.saves.length > 0) {
    if (!sharedEditsMovedOn) return draft;
  } else if (!isEdited(draft) || !differsFromAccount(draft)) {
    const behind = !isEdited(other) && older === other;
    return { ...(behind ? draft : arrive(draft, other.base, other.timeline)), agreed };
  }
  // What else the other device has saved is left to the server's merge.
  if (!isEdited(other) && other.base.id !== draft.base.id && !sharedEditsMovedOn) return { ...draft, agreed };

  const saves = draft.saves.map((save) => ({
    ...save,
    timeline: combine(ancestor, other.timeline, save.timeline),
  }));
  const timeline = combine(ancestor, other.timeline, draft.timeline, onReplaced);
  return { ...arrive({ ...draft, saves }, newer.base, timeline), agreed };
}
