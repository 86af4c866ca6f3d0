import { createStore, type StoreApi } from 'zustand/vanilla';
import { sameData } from '@core/sameData';
import type { Timeline } from '@core/timeline/timeline.schema';

export const tools = ['cut', 'text', 'music', 'color', 'speech'] as const;
type Tool = (typeof tools)[number];
export type Panel = Tool | 'feedback' | 'suggestions';

export const isTool = (panel: Panel | undefined): panel is Tool => tools.some((tool) => tool === panel);

export interface Selection {
  kind: 'clip' | 'text' | 'speech' | 'music';
  id: string;
}

export type Edit = (timeline: Timeline) => Timeline;

const undoDepth = 200;
const toolOf = { clip: 'cut', text: 'text', speech: 'speech', music: 'music' } as const;

export interface EditorState {
  /** What is on screen: `settled`, with the gesture in progress applied. */
  timeline: Timeline;
  settled: Timeline;
  /** What the tools show. It follows their own sliders, but waits for the end of a drag on the timeline. */
  inTools: Timeline;
  past: Timeline[];
  future: Timeline[];
  selection: Selection | undefined;
  panel: Panel | undefined;
  comparingColor: boolean;
  /** Words typed for speech that has not been added yet. They outlast the panel. */
  script: string;
  /** The text whose field should take the keyboard when it appears. */
  typeInto: string | undefined;

  /** Makes one undo step. Edits in a row with the same `run`, such as keystrokes, share a step. */
  edit: (change: Edit, run?: string) => void;
  endRun: () => void;
  /** Shows where a gesture has got to. Each call starts again from the timeline before the gesture. */
  tryEdit: (change: Edit, options?: { toolsWait: boolean }) => void;
  /** Ends the gesture as one undo step. */
  settle: () => void;
  abandon: () => void;
  undo: () => void;
  redo: () => void;
  /** Takes a timeline that changed outside the Editor. Undo must not reach back past another's work. */
  receive: (timeline: Timeline, options: { forgetHistory: boolean }) => void;
  select: (selection: Selection | undefined) => void;
  showPanel: (panel: Panel | undefined) => void;
}

function stillThere(selection: Selection | undefined, timeline: Timeline) {
  if (!selection) return undefined;
  if (selection.kind === 'music') return timeline.music && selection;
  const items = { clip: timeline.clips, text: timeline.texts, speech: timeline.speech }[selection.kind];
  return items.some(({ id }) => id === selection.id) ? selection : undefined;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(first: Timeline): EditorStore {
  let gesture: Edit | undefined;
  let openRun: string | undefined;

  return createStore<EditorState>((set, get) => {
    function show(settled: Timeline, history?: Pick<EditorState, 'past' | 'future'>) {
      const timeline = gesture?.(settled) ?? settled;
      const selection = stillThere(get().selection, settled);
      set({ ...history, settled, timeline, inTools: timeline, selection });
    }

    function commit(change: Edit, run?: string) {
      const { settled, past } = get();
      const next = change(settled);
      if (sameData(next, settled)) return show(settled);
      const continues = run !== undefined && run === openRun;
      openRun = run;
      show(next, { past: continues ? past : [...past, settled].slice(-undoDepth), future: [] });
    }

    function settle() {
      const finished = gesture;
      gesture = undefined;
      if (finished) commit(finished);
    }

    return {
      timeline: first,
      settled: first,
      inTools: first,
      past: [],
      future: [],
      selection: undefined,
      panel: undefined,
      comparingColor: false,
      script: '',
      typeInto: undefined,

      edit(change, run) {
        settle();
        commit(change, run);
      },
      endRun() {
        openRun = undefined;
      },
      tryEdit(change, options) {
        gesture = change;
        const timeline = change(get().settled);
        // An edge that clings, or has met its limit, stays put for many moves.
        if (!sameData(timeline, get().timeline))
          set(options?.toolsWait ? { timeline } : { timeline, inTools: timeline });
      },
      settle,
      abandon() {
        gesture = undefined;
        show(get().settled);
      },
      undo() {
        settle();
        openRun = undefined;
        const { past, future, settled } = get();
        const previous = past.at(-1);
        if (previous) show(previous, { past: past.slice(0, -1), future: [settled, ...future] });
      },
      redo() {
        settle();
        openRun = undefined;
        const { past, future, settled } = get();
        const [next, ...later] = future;
        if (next) show(next, { past: [...past, settled], future: later });
      },
      receive(timeline, { forgetHistory }) {
        openRun = undefined;
        show(timeline, forgetHistory ? { past: [], future: [] } : undefined);
      },
      select(selection) {
        const { panel, selection: old } = get();
        if (old?.kind === selection?.kind && old?.id === selection?.id) return;
        // An open tool follows the selection, except that Color also works on a clip.
        const follows = selection && isTool(panel) && !(panel === 'color' && selection.kind === 'clip');
        set({ selection, panel: follows ? toolOf[selection.kind] : panel });
      },
      showPanel(panel) {
        set({ panel, comparingColor: false });
      },
    };
  });
}

export const toolFor = ({ kind }: Pick<Selection, 'kind'>): Tool => toolOf[kind];
