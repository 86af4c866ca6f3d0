import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/IconButton';
import { TextInput } from '@components/TextInput';
import { limits } from '@core/limits';
import type { TextItem } from '@core/timeline/timeline.schema';
import { themedStyles } from '@design/theme';
import { radius, raisedShadow, size, space } from '@design/tokens';
import { usePictureSize } from '../player/Stage';
import type { TitleGesture } from './titleEdits';

interface Props {
  text: TextItem;
  gesture: TitleGesture;
  onDone: () => void;
}

const fieldWidth = { least: 290, most: 480 };

/** A field at the far end of the picture from the title, which shows each letter in its real font as it is typed. */
export function TitleTyping({ text, gesture, onDone }: Props) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const picture = usePictureSize();
  const original = useRef(text.content);
  const [typed, setTyped] = useState(text.content);
  useEffect(() => gesture.end, [gesture]);

  function type(next: string) {
    const content = [...next].slice(0, limits.textLength).join('');
    setTyped(content);
    // A title cannot be empty, so a cleared field falls back on what it said before.
    gesture.change({ content: content.trim() || original.current });
  }

  const width = Math.max(fieldWidth.least, Math.min(fieldWidth.most, picture.width - 2 * space.sm));
  const end = text.y > 0.5 ? { top: space.sm } : { bottom: space.sm };
  return (
    <View style={[styles.bar, end, { width, left: (picture.width - width) / 2 }]}>
      <TextInput
        autoFocus
        multiline
        selectTextOnFocus
        numberOfLines={2}
        aria-label={t('title.words')}
        value={typed}
        onChangeText={type}
        onBlur={onDone}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' &&
          !('isComposing' in nativeEvent && nativeEvent.isComposing) &&
          onDone()
        }
        style={styles.field}
      />
      <IconButton filled icon="checkmark" label={t('title.done')} onPress={onDone} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.background,
    boxShadow: raisedShadow,
  },
  field: {
    ...type.input,
    flex: 1,
    minHeight: size.target,
    maxHeight: 2 * size.target,
    paddingHorizontal: space.sm,
    color: colors.text,
    outlineWidth: 0,
  },
}));
