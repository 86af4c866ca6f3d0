/** How a device's draft takes in saves, newer versions and the same person's edits on other devices. */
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

function combine(ancestor: Timeline, theirs: Timeline, mine: Timeline): Timeline {
  if (sameData(mine, ancestor)) return theirs;
  if (sameData(theirs, ancestor) || sameData(theirs, mine)) return mine;
  return mergeTimelines({ base: ancestor, theirs, draft: mine }).timeline;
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
export function withAccountEdit(draft: Draft, revision: number, other: UnsavedEdit): Draft {
  if (revision === draft.agreed.revision || draft.saves.length > 0) return draft;
  const agreed = { revision, baseId: other.base.id, timeline: other.timeline };
  const [older, newer] = other.base.number < draft.base.number ? [other, draft] : [draft, other];

  if (!isEdited(draft) || !differsFromAccount(draft)) {
    const behind = !isEdited(other) && older === other;
    return { ...(behind ? draft : arrive(draft, other.base, other.timeline)), agreed };
  }
  // What the other device has saved is left to the server's merge, which reports clashes.
  if (!isEdited(other) && other.base.id !== draft.base.id) return { ...draft, agreed };

  const ancestor = draft.agreed.baseId === older.base.id ? draft.agreed.timeline : older.base.timeline;
  return { ...arrive(draft, newer.base, combine(ancestor, other.timeline, draft.timeline)), agreed };
}
