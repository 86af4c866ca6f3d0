import type { ReactNode } from 'react';
import { radius } from '@design/tokens';
import { useEditorSession } from '../editorContext';
import { toolFor, type Selection } from '../stores/editorStore';
import { BarButton } from './barParts';
import { laneLooks } from './laneLooks';

/** In points. Where a bar lies is left to its parent, so that one that a cut only shifts does not render again. */
export interface BarBox {
  width: number;
  height: number;
  selected: boolean;
  /** Its start, given only while the view's left edge may cut through it. */
  cutLeft?: number;
}

/** The stretch of a bar that is near the view, in points from its start. */
export interface BarWindow {
  from: number;
  to: number;
  scale: number;
}

interface Props extends BarBox, Selection {
  label: string;
  children?: ReactNode;
}

const showing = { clip: 'showClip', text: 'showText', speech: 'showSpeech' } as const;

/** Pointers are handled by the timeline as a whole; this button is for keyboards and screen readers. */
export function BarFrame({ kind, id, label, width, height, selected, children }: Props) {
  const { store, commands } = useEditorSession();
  function choose() {
    store.getState().select({ kind, id });
    store.getState().showPanel(toolFor({ kind }));
    if (kind !== 'music') commands[showing[kind]](id);
  }
  const box = {
    width: Math.max(2, width - 2),
    height,
    borderRadius: radius.tag,
    backgroundColor: laneLooks[kind].fill,
  };
  return (
    <BarButton label={label} selected={selected} box={box} onPress={choose}>
      {children}
    </BarButton>
  );
}
