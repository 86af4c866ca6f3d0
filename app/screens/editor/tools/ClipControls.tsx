import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { moveClip } from '@core/editing/arrange';
import { changeClip } from '@core/editing/items';
import { clipDefaults } from '@core/timeline/options';
import type { PlacedClip } from '@core/timeline/placement';
import { clipSchema, type Clip } from '@core/timeline/timeline.schema';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { EditSlider, percent, rangeOf } from './EditSlider';
import { TileRow } from './TileRow';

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
    <TileRow
      tiles={[
        { icon: 'cut-outline', label: t('cut.split'), onPress: commands.split },
        { icon: 'copy-outline', label: t('duplicate'), onPress: () => commands.duplicate(target()) },
        { icon: 'arrow-back-outline', label: t('cut.earlier'), disabled: first, onPress: () => moveBy(-1) },
        { icon: 'arrow-forward-outline', label: t('cut.later'), disabled: last, onPress: () => moveBy(1) },
        {
          icon: 'trash-outline',
          label: t('common:delete'),
          disabled: first && last,
          onPress: () => commands.remove(target()),
        },
      ]}
    />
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

export function ClipControls({ placed }: { placed: PlacedClip }) {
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
