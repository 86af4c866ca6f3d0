import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionChips } from '@components/OptionChips';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { trimClip, type Edge } from '@core/editing/cuts';
import { msOfFrame } from '@core/timeline/frames';
import { aspects } from '@core/timeline/options';
import { placeClips, type PlacedClip } from '@core/timeline/placement';
import type { Canvas } from '@core/timeline/timeline.schema';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { useCurrentClip } from '../hooks/useCurrentClip';
import type { Importer } from '../hooks/useImporter';
import { ClipControls } from './ClipControls';
import { Sections } from './Sections';
import { TimeField } from './TimeField';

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
