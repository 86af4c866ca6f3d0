import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@components/Icon';
import { Text } from '@components/Text';
import { radius, space } from '@design/tokens';
import { useEditorSession } from '../editorContext';
import { toolFor, type Selection } from '../stores/editorStore';
import { labelBacking, laneLooks } from './laneLooks';

/** A bar's place, in points. Plain numbers, so that a bar that has not moved does not render again. */
export interface BarPlace {
  left: number;
  top: number;
  width: number;
  height: number;
  startMs: number;
  selected: boolean;
}

/** The stretch of a bar that is near the view, in points from its start. */
export interface BarWindow {
  from: number;
  to: number;
  scale: number;
}

interface Props extends BarPlace, Selection {
  label: string;
  children?: ReactNode;
}

/** Pointers are handled by the timeline as a whole; this button is for keyboards and screen readers. */
export function BarFrame({ kind, id, label, left, top, width, height, startMs, selected, children }: Props) {
  const { store, playback } = useEditorSession();
  function choose() {
    store.getState().select({ kind, id });
    store.getState().showPanel(toolFor({ kind }));
    playback.seek(startMs);
  }
  const box = { left, top, width: Math.max(2, width - 2), height, backgroundColor: laneLooks[kind].fill };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      onPress={choose}
      style={[styles.bar, box]}
    >
      {children}
    </Pressable>
  );
}

/** Narrower bars have no room for words. */
export const labelledWidth = 30;

export function BarLabel({ text, icon, plate }: { text: string; icon?: IconName; plate?: boolean }) {
  return (
    <View style={plate ? styles.plate : styles.label}>
      {icon && <Icon name={icon} size={14} color="onFill" />}
      <Text
        variant="caption"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {text}
      </Text>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', gap: space.xs } as const;
const styles = StyleSheet.create({
  bar: { position: 'absolute', overflow: 'hidden', borderRadius: radius.tag },
  label: { ...row, flex: 1, paddingLeft: space.sm, paddingRight: space.xs },
  plate: {
    ...row,
    alignSelf: 'flex-start',
    maxWidth: '90%',
    margin: 3,
    paddingHorizontal: space.xs,
    borderRadius: 3,
    backgroundColor: labelBacking,
  },
  words: { flexShrink: 1, fontWeight: '600' },
});
