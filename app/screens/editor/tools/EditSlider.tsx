import type { ComponentProps } from 'react';
import { Slider } from '@components/Slider';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useEditorSession } from '../editorContext';

interface Props extends Omit<ComponentProps<typeof Slider>, 'onChange' | 'onCommit'> {
  apply: (timeline: Timeline, value: number) => Timeline;
  onSettled?: () => void;
}

export const percent = { step: 0.01, scale: 100, unit: '%' };
export const seconds = { step: 100, scale: 0.001, unit: 's' };

/** The stage follows the thumb, and the whole drag is one undo step. */
export function EditSlider({ apply, onSettled, ...slider }: Props) {
  const { tryEdit, settle } = useEditorSession().store.getState();
  return (
    <Slider
      {...slider}
      onChange={(value) => tryEdit((timeline) => apply(timeline, value))}
      onCommit={() => {
        settle();
        onSettled?.();
      }}
    />
  );
}

/** The range that a field of the shared schema allows. */
export const rangeOf = ({ minValue, maxValue }: { minValue: number | null; maxValue: number | null }) => ({
  min: minValue ?? 0,
  max: maxValue ?? 1,
});
