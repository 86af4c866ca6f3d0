import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionChips } from '@components/OptionChips';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { moveClip } from '@core/editing/arrange';
import { trimClip, type Edge } from '@core/editing/cuts';
import { changeClip } from '@core/editing/items';
import { msOfFrame } from '@core/timeline/frames';
import { aspects, clipDefaults } from '@core/timeline/options';
import { placeClips, type PlacedClip } from '@core/timeline/placement';
import { clipSchema, type Canvas, type Clip } from '@core/timeline/timeline.schema';
import { IconTile } from '../components/IconTile';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { useCurrentClip } from '../hooks/useCurrentClip';
import type { Importer } from '../hooks/useImporter';
import { EditSlider, percent, rangeOf } from './EditSlider';
import { Sections } from './Sections';
import { TimeField } from './TimeField';

interface ActionProps {
  /** Asked on a press, so that a cut, which changes the clip but not these buttons, does not render them. */
  current: () => PlacedClip;
  first: boolean;
  last: boolean;
}

const ClipActions = memo(function ClipActions({ current, first, last }: ActionProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { store, commands } = useEditorSession();
  const target = () => ({ kind: 'clip', id: current().clip.id }) as const;

  function moveBy(places: number) {
    const { clip, index } = current();
    const { edit, select } = store.getState();
    edit((timeline) => moveClip(timeline, clip.id, index + places));
    select({ kind: 'clip', id: clip.id });
    commands.showClip(clip.id);
  }

  return (
    <View style={styles.actions}>
      <IconTile style={styles.action} icon="cut-outline" label={t('cut.split')} onPress={commands.split} />
      <IconTile
        style={styles.action}
        icon="copy-outline"
        label={t('duplicate')}
        onPress={() => commands.duplicate(target())}
      />
      <IconTile
        style={styles.action}
        icon="arrow-back-outline"
        label={t('cut.earlier')}
        disabled={first}
        onPress={() => moveBy(-1)}
      />
      <IconTile
        style={styles.action}
        icon="arrow-forward-outline"
        label={t('cut.later')}
        disabled={last}
        onPress={() => moveBy(1)}
      />
      <IconTile
        style={styles.action}
        icon="trash-outline"
        label={t('common:delete')}
        disabled={first && last}
        onPress={() => commands.remove(target())}
      />
    </View>
  );
});

const ClipVolume = memo(function ClipVolume({ id, volume, muted }: Pick<Clip, 'id' | 'volume' | 'muted'>) {
  const { t } = useTranslation('editor');
  const { edit } = useEditorSession().store.getState();
  return (
    <>
      <EditSlider
        label={t('volume')}
        value={volume ?? clipDefaults.volume}
        defaultValue={clipDefaults.volume}
        {...rangeOf(clipSchema.shape.volume.unwrap())}
        {...percent}
        disabled={muted}
        apply={(timeline, volume) => changeClip(timeline, id, { volume })}
      />
      <ToggleRow
        label={t('cut.mute')}
        value={!!muted}
        onChange={(muted) => edit((timeline) => changeClip(timeline, id, { muted: muted || undefined }))}
      />
    </>
  );
});

function ClipControls({ placed }: { placed: PlacedClip }) {
  const { t } = useTranslation('editor');
  const { clip, index } = placed;
  const total = useEditor(({ timeline }) => timeline.clips.length);
  const asset = useSources().assets.get(clip.assetId);
  const latest = useRef(placed);
  useLayoutEffect(() => {
    latest.current = placed;
  });
  const current = useCallback(() => latest.current, []);
  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {t('cut.which', { number: index + 1, total })}
        {asset && ` · ${asset.fileName}`}
      </Text>
      <ClipActions current={current} first={index === 0} last={index === total - 1} />
      {asset?.hasAudio === false ? (
        <Text color="muted">{t('cut.silent')}</Text>
      ) : (
        <ClipVolume id={clip.id} volume={clip.volume} muted={clip.muted} />
      )}
    </>
  );
}

function TrimControls({ placed: { clip, index, startMs } }: { placed: PlacedClip }) {
  const { t } = useTranslation('editor');
  const { store, playback } = useEditorSession();
  const fps = useEditor(({ timeline }) => timeline.canvas.fps);
  const lengthMs = Math.max(clip.outMs, useSources().assets.get(clip.assetId)?.durationMs ?? 0);
  const frameMs = msOfFrame(1, fps);
  const fromPlayhead = () => clip.inMs + playback.getState().timeMs - startMs;

  const trim = (edge: Edge) => (sourceMs: number) => {
    store.getState().edit((timeline) => trimClip(timeline, clip.id, edge, sourceMs, lengthMs));
    const trimmed = placeClips(store.getState().timeline)[index];
    if (trimmed) playback.seek(edge === 'start' ? trimmed.startMs : trimmed.endMs - frameMs);
  };

  return (
    <>
      <TimeField
        label={t('cut.from')}
        valueMs={clip.inMs}
        minMs={0}
        maxMs={clip.outMs - frameMs}
        fromPlayhead={fromPlayhead}
        onChange={trim('start')}
      />
      <TimeField
        label={t('cut.to')}
        valueMs={clip.outMs}
        minMs={clip.inMs + frameMs}
        maxMs={lengthMs}
        fromPlayhead={fromPlayhead}
        onChange={trim('end')}
      />
      <Text variant="caption" color="muted">
        {t('cut.trimHint')}
      </Text>
    </>
  );
}

const CanvasControls = memo(function CanvasControls() {
  const { t } = useTranslation('editor');
  const canvas = useEditor(({ timeline }) => timeline.canvas);
  const { edit } = useEditorSession().store.getState();
  const change = (fields: Partial<Canvas>) =>
    edit((timeline) => ({ ...timeline, canvas: { ...timeline.canvas, ...fields } }));
  return (
    <>
      <OptionChips
        hideLabel
        label={t('cut.aspect')}
        value={canvas.aspect}
        options={aspects.map((value) => ({
          value,
          label: value === 'source' ? t('cut.sourceAspect') : value,
        }))}
        onChange={(aspect) => change({ aspect })}
      />
      <ToggleRow
        label={t('cut.fill')}
        hint={t('cut.fillHint')}
        value={canvas.fit === 'fill'}
        onChange={(fill) => change({ fit: fill ? 'fill' : 'fit' })}
      />
    </>
  );
});

const FootageControls = memo(function FootageControls({ importer }: { importer: Importer }) {
  const { t } = useTranslation('editor');
  return (
    <View>
      <Row
        flush
        icon="add-circle-outline"
        title={t('cut.addVideo')}
        subtitle={t('cut.addVideoHint')}
        disabled={importer.busy}
        onPress={() => importer.choose('add')}
      />
      <Row
        flush
        icon="swap-horizontal-outline"
        title={t('cut.replace')}
        subtitle={t('cut.replaceHint')}
        disabled={importer.busy}
        onPress={() => importer.choose('replace')}
      />
    </View>
  );
});

export const CutTool = memo(function CutTool({ importer }: { importer: Importer }) {
  const { t } = useTranslation('editor');
  const placed = useCurrentClip();
  if (!placed) return null;
  return (
    <Sections
      sections={[
        { title: t('cut.clip'), content: <ClipControls placed={placed} /> },
        { title: t('cut.trim'), content: <TrimControls key={placed.clip.id} placed={placed} /> },
        { title: t('cut.canvas'), content: <CanvasControls /> },
        { title: t('cut.footage'), content: <FootageControls importer={importer} /> },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
