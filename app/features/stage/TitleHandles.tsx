import { useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useVisibleTexts } from '../player/titles/useVisibleTexts';
import type { Playback } from '../player/usePlayback';
import { Guides, type Snapped } from './Guides';
import { titleGesture, type TitleEdits, type TitleGesture } from './titleEdits';
import { TitleFrame } from './TitleFrame';
import { TitleTyping } from './TitleTyping';

interface Props extends TitleEdits {
  playback: Playback;
  timeline: Pick<Timeline, 'canvas' | 'texts'>;
  /** An id that is not a text's selects nothing here. */
  selectedId?: string;
  onSelect: (id: string | undefined) => void;
}

/** A child of `PreviewPlayer`: select, drag, resize and type the titles on the stage. */
export function TitleHandles({
  playback,
  timeline: { canvas, texts },
  selectedId,
  onSelect,
  ...edits
}: Props) {
  const visible = useVisibleTexts(playback, texts, canvas.fps);
  const [snapped, setSnapped] = useState<Snapped>();
  const [typing, setTyping] = useState<{ id: string; gesture: TitleGesture }>();
  const latestEdits = useRef(edits);
  useLayoutEffect(() => {
    latestEdits.current = edits;
  });

  const selected = visible.find(({ id }) => id === selectedId);
  if (typing && typing.id !== selected?.id) setTyping(undefined);

  function grab(id: string) {
    playback.pause();
    typing?.gesture.end();
    setTyping(undefined);
    if (id !== selectedId) onSelect(id);
    return titleGesture(id, latestEdits);
  }

  return (
    <>
      {selected && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(undefined)}
          style={[StyleSheet.absoluteFill, styles.ground]}
        />
      )}
      {snapped && <Guides canvas={canvas} snapped={snapped} />}
      {visible.map((text) => (
        <TitleFrame
          key={text.id}
          text={text}
          canvas={canvas}
          selected={text === selected}
          grab={() => grab(text.id)}
          onType={() => setTyping({ id: text.id, gesture: titleGesture(text.id, latestEdits) })}
          onSnap={setSnapped}
        />
      ))}
      {selected && typing && (
        <TitleTyping text={selected} gesture={typing.gesture} onDone={() => setTyping(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ ground: { cursor: 'auto', outlineWidth: 0 } });
