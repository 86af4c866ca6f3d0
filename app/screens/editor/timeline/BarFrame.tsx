import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@components/Icon';
import { Text } from '@components/Text';
import { radius, space } from '@design/tokens';
import { useEditorSession } from '../editorContext';
import { toolFor, type Selection } from '../stores/editorStore';
import { BarButton } from './barParts';
import { labelBacking, laneLooks } from './laneLooks';

/** In points. Where a bar lies is left to its parent, so that one that a cut only shifts does not render again. */
export interface BarBox {
  width: number;
  height: number;
  selected: boolean;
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

/** Narrower bars have no room for words. */
export const labelledWidth = 30;

export const BarLabel = memo(function BarLabel({
  text,
  icon,
  plate,
}: {
  text: string;
  icon?: IconName;
  plate?: boolean;
}) {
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
});

const row = { flexDirection: 'row', alignItems: 'center', gap: space.xs } as const;
const styles = StyleSheet.create({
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
