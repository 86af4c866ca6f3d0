import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { changeText, moveItem, titleSizePt, trimText } from '@core/editing/items';
import { limits } from '@core/limits';
import { msOfFrame } from '@core/timeline/frames';
import { fontIds, textAlignments, textBackings, textDefaults } from '@core/timeline/options';
import { durationOf } from '@core/timeline/placement';
import { textSchema, type TextItem, type Timeline } from '@core/timeline/timeline.schema';
import { themedStyles, useTheme } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { FontSample } from '@features/player/titles/FontSample';
import { useEditor, useEditorSession } from '../editorContext';
import { drawnFrom } from './drawnFrom';
import { EditSlider, percent, rangeOf, seconds } from './EditSlider';
import { Swatches } from '@components/Swatches';
import { TimeField } from './TimeField';

interface Props {
  text: TextItem;
}

const { shape } = textSchema;

const setting =
  (text: TextItem, field: 'sizePt' | 'x' | 'y' | 'wrapWidth' | 'fadeMs') =>
  (timeline: Timeline, value: number) =>
    changeText(timeline, text.id, { [field]: value });

function useTextChange({ id }: TextItem) {
  const { edit } = useEditorSession().store.getState();
  return (change: Partial<TextItem>) => edit((timeline) => changeText(timeline, id, change));
}

export const TextFont = drawnFrom(
  ({ text }: Props) => [text.id, text.font, text.sizePt],
  function TextFont({ text }: Props) {
    const { t } = useTranslation('editor');
    const styles = useStyles();
    const { colors } = useTheme();
    const change = useTextChange(text);
    return (
      <>
        <View role="radiogroup" aria-label={t('text.font')} style={styles.fonts}>
          {fontIds.map((font) => {
            const chosen = font === (text.font ?? textDefaults.font);
            return (
              <Pressable
                key={font}
                role="radio"
                aria-label={t(`font.${font}`)}
                aria-checked={chosen}
                onPress={() => change({ font })}
                style={({ pressed }) => [styles.font, chosen && styles.chosen, pressed && styles.pressed]}
              >
                <FontSample
                  font={font}
                  label={t(`font.${font}`)}
                  color={chosen ? colors.onFill : colors.text}
                />
              </Pressable>
            );
          })}
        </View>
        <EditSlider
          label={t('text.size')}
          value={text.sizePt}
          defaultValue={titleSizePt}
          step={1}
          {...rangeOf(shape.sizePt)}
          apply={setting(text, 'sizePt')}
        />
      </>
    );
  },
);

export const TextColors = drawnFrom(
  ({ text }: Props) => [text.id, text.color, text.backing, text.backingColor],
  function TextColors({ text }: Props) {
    const { t } = useTranslation('editor');
    const change = useTextChange(text);
    const backing = text.backing ?? textDefaults.backing;
    return (
      <>
        <OptionChips
          hideLabel
          label={t('text.backing')}
          value={backing}
          options={textBackings.map((value) => ({ value, label: t(`backing.${value}`) }))}
          onChange={(value) => change({ backing: value })}
        />
        <Swatches label={t('text.color')} value={text.color} onChange={(color) => change({ color })} />
        {backing !== 'none' && (
          <Swatches
            label={t(`backingColor.${backing}`)}
            value={text.backingColor}
            onChange={(backingColor) => change({ backingColor })}
            onClear={() => change({ backingColor: undefined })}
          />
        )}
      </>
    );
  },
);

export const TextPlace = drawnFrom(
  ({ text }: Props) => [text.id, text.align, text.x, text.y, text.wrapWidth],
  function TextPlace({ text }: Props) {
    const { t } = useTranslation('editor');
    const change = useTextChange(text);
    return (
      <>
        <OptionChips
          hideLabel
          label={t('text.align')}
          value={text.align ?? textDefaults.align}
          options={textAlignments.map((value) => ({ value, label: t(`align.${value}`) }))}
          onChange={(align) => change({ align })}
        />
        <EditSlider
          label={t('text.x')}
          value={text.x}
          defaultValue={0.5}
          {...rangeOf(shape.x)}
          {...percent}
          apply={setting(text, 'x')}
        />
        <EditSlider
          label={t('text.y')}
          value={text.y}
          defaultValue={0.5}
          {...rangeOf(shape.y)}
          {...percent}
          apply={setting(text, 'y')}
        />
        <EditSlider
          label={t('text.wrapWidth')}
          value={text.wrapWidth ?? textDefaults.wrapWidth}
          defaultValue={textDefaults.wrapWidth}
          {...rangeOf(shape.wrapWidth.unwrap())}
          {...percent}
          apply={setting(text, 'wrapWidth')}
        />
        <Text variant="caption" color="muted">
          {t('text.placeHint')}
        </Text>
      </>
    );
  },
);

export const TextTiming = drawnFrom(
  ({ text }: Props) => [text.id, text.startMs, text.endMs, text.fadeMs],
  function TextTiming({ text }: Props) {
    const { t } = useTranslation('editor');
    const { store, playback, commands } = useEditorSession();
    const { edit } = store.getState();
    const durationMs = useEditor(({ settled }) => durationOf(settled));
    const frameMs = useEditor(({ settled }) => msOfFrame(1, settled.canvas.fps));
    const fromPlayhead = () => playback.getState().timeMs;
    const { id, startMs, endMs } = text;
    // People type the start first, so one that lies past the end takes the text along.
    const startAt = (timeline: Timeline, ms: number) =>
      trimText(ms > endMs - frameMs ? moveItem(timeline, id, ms) : timeline, id, 'start', ms);
    return (
      <>
        <TimeField
          label={t('start')}
          valueMs={startMs}
          minMs={0}
          maxMs={durationMs - frameMs}
          fromPlayhead={fromPlayhead}
          onChange={(ms) => edit((timeline) => startAt(timeline, ms))}
        />
        <TimeField
          label={t('end')}
          valueMs={endMs}
          minMs={startMs + frameMs}
          maxMs={durationMs}
          fromPlayhead={fromPlayhead}
          onChange={(ms) => edit((timeline) => trimText(timeline, id, 'end', ms))}
        />
        <EditSlider
          label={t('text.fade')}
          value={text.fadeMs ?? textDefaults.fadeMs}
          defaultValue={textDefaults.fadeMs}
          min={0}
          max={Math.min(limits.fadeMs, Math.max(text.fadeMs ?? 0, Math.ceil((endMs - startMs) / 200) * 100))}
          onSettled={() => commands.showText(id)}
          {...seconds}
          apply={setting(text, 'fadeMs')}
        />
      </>
    );
  },
);

const useStyles = themedStyles(({ colors }) => ({
  fonts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  font: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.option,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accentFill },
  pressed: { opacity: opacity.pressed },
}));
