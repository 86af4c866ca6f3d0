import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@components/Icon';
import { Text } from '@components/Text';
import { space } from '@design/tokens';
import { useEditorSession } from '../editorContext';
import { labelBacking } from './laneLooks';

/** Narrower bars have no room for words. */
export const labelledWidth = 30;

interface Props {
  text: string;
  icon?: IconName;
  plate?: boolean;
  cutLeft?: number;
}

function Words({ text, icon, plate, inset }: Omit<Props, 'cutLeft'> & { inset?: number }) {
  return (
    <View style={[plate ? styles.plate : styles.label, !!inset && { transform: [{ translateX: inset }] }]}>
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

function WordsAtEdge({ left, ...words }: Omit<Props, 'cutLeft'> & { left: number }) {
  const inset = useStore(useEditorSession().viewport, ({ scrollX }) =>
    Math.max(0, Math.round(scrollX) - left),
  );
  return <Words {...words} inset={inset} />;
}

/** Stays in view when its bar's start scrolls out. Only the few bars at that edge follow the scroll. */
export const BarLabel = memo(function BarLabel({ cutLeft, ...words }: Props) {
  return cutLeft === undefined ? <Words {...words} /> : <WordsAtEdge {...words} left={cutLeft} />;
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
