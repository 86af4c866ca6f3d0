import { memo, type FunctionComponent } from 'react';

/** Renders a section again only when a value that it shows changes, so that a drag redraws one section and not all. */
export const drawnFrom = <Props extends object>(
  shown: (props: Props) => unknown[],
  section: FunctionComponent<Props>,
) =>
  memo(section, (before, after) => {
    const earlier = shown(before);
    return shown(after).every((value, index) => value === earlier[index]);
  });
