import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@components/Icon';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { colorPresets, sameColor } from '@core/editing/colorPresets';
import { changeClip } from '@core/editing/items';
import { neutralColor } from '@core/timeline/options';
import { colorSchema, type ColorAdjustment, type Timeline } from '@core/timeline/timeline.schema';
import { themedStyles } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { useCurrentClip } from '../hooks/useCurrentClip';
import { FilmTile } from '../timeline/FilmTile';
import { EditSlider, rangeOf } from './EditSlider';
import { Sections } from './Sections';

const sampleSize = 48;
const amounts = colorSchema.keyof().options;

function HoldToCompare() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { store } = useEditorSession();
  const comparing = useEditor((state) => state.comparingColor);
  const color = comparing ? 'onFill' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={t('color.compare')}
      aria-pressed={comparing}
      onPressIn={() => store.setState({ comparingColor: true })}
      onPressOut={() => store.setState({ comparingColor: false })}
      // Keeps a long touch from opening the browser's menu.
      onLongPress={() => undefined}
      style={[styles.compare, comparing && styles.comparing]}
    >
      <Icon name="contrast-outline" size={19} color={color} />
      <Text color={color} selectable={false}>
        {t('color.compare')}
      </Text>
    </Pressable>
  );
}

export function ColorTool() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { store } = useEditorSession();
  const placed = useCurrentClip();
  const wholeColor = useEditor(({ timeline }) => timeline.color);
  const [scope, setScope] = useState<'video' | 'clip'>('video');
  const filmstrip = useSources().assets.get(placed?.clip.assetId ?? '')?.filmstrip;
  if (!placed) return null;

  const { clip } = placed;
  const color = scope === 'clip' ? (clip.color ?? neutralColor) : wholeColor;
  const withColor = (timeline: Timeline, next: ColorAdjustment) =>
    scope === 'clip'
      ? changeClip(timeline, clip.id, { color: sameColor(next, neutralColor) ? undefined : next })
      : { ...timeline, color: next };

  const scopes = (
    <OptionChips
      hideLabel
      label={t('color.scope')}
      value={scope}
      onChange={setScope}
      options={[
        { value: 'video', label: t('color.wholeVideo') },
        { value: 'clip', label: t('color.oneClip', { number: placed.index + 1 }) },
      ]}
    />
  );
  const presets = (
    <View role="radiogroup" aria-label={t('color.presets')} style={styles.presets}>
      {colorPresets.map(({ id, color: preset }) => {
        const chosen = sameColor(preset, color);
        const filter = `brightness(${1 + preset.brightness}) contrast(${1 + preset.contrast}) saturate(${1 + preset.saturation})`;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => store.getState().edit((timeline) => withColor(timeline, preset))}
            style={({ pressed }) => [styles.preset, pressed && styles.pressed]}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <View style={[styles.sample, { filter }]}>
                {filmstrip && (
                  <FilmTile
                    filmstrip={filmstrip}
                    sourceMs={(clip.inMs + clip.outMs) / 2}
                    left={0}
                    width={sampleSize}
                    height={sampleSize}
                  />
                )}
              </View>
            </View>
            <Text variant="caption" color={chosen ? 'accent' : 'text'} numberOfLines={1}>
              {t(`preset.${id}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  const sliders = amounts.map((amount) => (
    <EditSlider
      key={amount}
      label={t(`color.${amount}`)}
      value={color[amount]}
      defaultValue={0}
      step={0.01}
      scale={100}
      {...rangeOf(colorSchema.shape[amount].unwrap())}
      apply={(timeline, value) => withColor(timeline, { ...color, [amount]: value })}
    />
  ));

  return (
    <Sections
      header={
        <View style={styles.header}>
          {scopes}
          <HoldToCompare />
        </View>
      }
      sections={[
        { title: t('color.presets'), content: presets },
        { title: t('color.adjust'), content: sliders },
      ]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  presets: { flexDirection: 'row', justifyContent: 'space-between' },
  preset: { flex: 1, alignItems: 'center' },
  pressed: { opacity: opacity.pressed },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.base },
  chosen: { borderColor: colors.accent },
  sample: {
    width: sampleSize,
    height: sampleSize,
    overflow: 'hidden',
    borderRadius: radius.option,
    backgroundColor: colors.surface,
  },
  compare: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.base,
  },
  comparing: { backgroundColor: colors.accentFill },
}));
