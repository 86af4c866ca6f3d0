import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { characterCount, limits } from '@core/limits';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles, useTheme } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { errorMessage } from '@features/api/ApiError';
import { DrawingTools } from '@features/drawing/DrawingTools';
import { usePlaybackValue } from '@features/player/usePlayback';
import { MomentRow } from './MomentRow';
import { ReplyRow } from './ReplyRow';
import type { Composer } from './useComposer';
import { useFieldManners } from './useFieldManners';
import { useSending, type Outgoing } from './useSending';

interface Props {
  composer: Composer;
  post: (comment: Outgoing) => Promise<unknown>;
  /** Members write notes, which no reviewer sees. */
  kind: 'comment' | 'note';
  /** Needs a `CommentLayer` on the stage. */
  canDraw?: boolean;
  ref?: Ref<{ focus: () => void }>;
}

const countFrom = limits.commentLength - 100;

/** The input bar under a list of comments. */
export function CommentBar({ composer, post, kind, canDraw, ref }: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { store, playback } = composer;
  const { comment, reply, pen, drawing } = useStore(store);
  const time = usePlaybackValue(playback, ({ timeMs }) => formatTimecode(timeMs));
  const { send, sending, error, reset } = useSending(composer, post);
  const [wordsMissing, setWordsMissing] = useState(false);
  const field = useRef<TextInput>(null);
  const focus = () => field.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  const { id, text } = reply ?? comment;
  const length = characterCount(text.trim());
  const excess = length - limits.commentLength;
  const hasDrawing = !reply && comment.strokes.length > 0;
  useEffect(reset, [id, reset]);

  function submit() {
    setWordsMissing(length === 0 && hasDrawing);
    if (length === 0) return focus();
    if (excess > 0) return;
    send();
    // On a small phone it hides the list and the decision.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }
  const manners = useFieldManners(field, text, submit);

  const problem =
    (excess > 0 && t('write.tooLong', { count: excess })) ||
    (wordsMissing && length === 0 && hasDrawing && t('write.wordsMissing')) ||
    (error && `${errorMessage(error)} ${t('write.kept')}`);
  const prompt = reply ? 'reply' : hasDrawing ? 'describe' : drawing ? 'draw' : (`${kind}At` as const);

  return (
    <View style={styles.bar}>
      {drawing ? (
        <DrawingTools
          pen={pen}
          onChange={(next) => store.setState({ pen: next })}
          onUndo={hasDrawing ? composer.undoStroke : undefined}
        />
      ) : reply ? (
        <ReplyRow reply={reply} onChange={(next) => store.setState({ reply: next })} />
      ) : (
        comment.moment && <MomentRow composer={composer} moment={comment.moment} />
      )}
      {problem ? (
        <Text role="alert" variant="caption" color="danger" style={styles.notice}>
          {problem}
        </Text>
      ) : (
        length > countFrom && (
          <Text
            variant="caption"
            color="muted"
            tabular
            style={styles.notice}
          >{`${length} / ${limits.commentLength}`}</Text>
        )
      )}
      <View style={styles.inputs}>
        <TextInput
          ref={field}
          multiline
          aria-label={t(`write.${reply ? 'reply' : kind}Field`)}
          placeholder={t(`write.${prompt}`, { time })}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          value={text}
          onChangeText={composer.type}
          onFocus={playback.pause}
          style={styles.field}
          {...manners}
        />
        {canDraw && !reply && (
          <IconButton
            icon="brush-outline"
            label={t('draw.toggle')}
            selected={drawing}
            onPress={() => {
              Keyboard.dismiss();
              composer.toggleDrawing();
            }}
          />
        )}
        {sending ? (
          <ActivityIndicator aria-label={t('write.sending')} color={colors.accent} style={styles.sending} />
        ) : (
          <IconButton
            filled
            icon="arrow-up"
            label={t('write.send')}
            disabled={length === 0 && !hasDrawing}
            onPress={submit}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  notice: { paddingHorizontal: space.lg, paddingTop: space.xs },
  inputs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  field: {
    flex: 1,
    minHeight: size.target,
    maxHeight: 110,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: type.input.fontSize,
    lineHeight: type.input.fontSize * 1.375,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: radius.input,
    outlineColor: colors.accent,
  },
  sending: { width: size.target, height: size.target },
}));
