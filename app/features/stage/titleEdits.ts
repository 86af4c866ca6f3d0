import type { TextItem } from '@core/timeline/timeline.schema';

/** How the stage reports one gesture: a begin, any number of changes, an end. A mere tap reports none. */
export interface TitleEdits {
  onGestureBegin: () => void;
  onChange: (id: string, changes: Partial<TextItem>) => void;
  onGestureEnd: () => void;
}

/** One gesture on one title. It begins with its first change, and reads `edits` afresh each time. */
export function titleGesture(id: string, edits: { current: TitleEdits }) {
  let begun = false;
  return {
    change(changes: Partial<TextItem>) {
      if (!begun) edits.current.onGestureBegin();
      begun = true;
      edits.current.onChange(id, changes);
    },
    end() {
      if (begun) edits.current.onGestureEnd();
      begun = false;
    },
  };
}

export type TitleGesture = ReturnType<typeof titleGesture>;
