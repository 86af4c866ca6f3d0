import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { changeMusic, latestMusicStart, newMusicVolume, setMusic } from '@core/editing/music';
import { musicDefaults } from '@core/timeline/options';
import { formatTimecode } from '@core/timeline/timecode';
import { musicSchema, type Music, type Timeline } from '@core/timeline/timeline.schema';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import type { Importer } from '../hooks/useImporter';
import { EditSlider, percent, rangeOf, seconds } from './EditSlider';
import { Sections } from './Sections';

const { shape } = musicSchema;

const setting =
  (field: 'volume' | 'fromMs' | 'fadeInMs' | 'fadeOutMs') => (timeline: Timeline, value: number) =>
    changeMusic(timeline, { [field]: value });

function Tracks({ importer, inUse }: { importer: Importer; inUse?: string }) {
  const { t } = useTranslation('editor');
  const { edit } = useEditorSession().store.getState();
  const others = [...useSources().assets.values()].filter(
    ({ id, kind, status }) => kind === 'audio' && status === 'ready' && id !== inUse,
  );
  return (
    <>
      <Button
        variant={inUse ? 'secondary' : 'primary'}
        icon={inUse ? 'swap-horizontal-outline' : 'add'}
        label={t(inUse ? 'music.change' : 'music.add')}
        disabled={importer.busy}
        onPress={() => importer.choose('music')}
      />
      <Text variant="caption" color="muted">
        {t('music.formats')}
      </Text>
      <View>
        {others.map(({ id, fileName, durationMs }) => (
          <Row
            key={id}
            flush
            icon="musical-notes-outline"
            title={fileName}
            subtitle={formatTimecode(durationMs ?? 0)}
            onPress={() => edit((timeline) => setMusic(timeline, id))}
          />
        ))}
      </View>
    </>
  );
}

export function MusicTool({ importer }: { importer: Importer }) {
  const { t } = useTranslation('editor');
  const { store, commands } = useEditorSession();
  const music = useEditor(({ timeline }) => timeline.music);
  const asset = useSources().assets.get(music?.assetId ?? '');
  const tracks = { title: t('music.track'), content: <Tracks importer={importer} inUse={music?.assetId} /> };
  if (!music) return <Sections key="none" sections={[tracks]} />;

  const { volume, fromMs, loop, fadeInMs, fadeOutMs, lowerUnderSpeech } = { ...musicDefaults, ...music };
  const change = (fields: Partial<Music>) =>
    store.getState().edit((timeline) => changeMusic(timeline, fields));
  const sound = (
    <>
      <Row
        flush
        icon="musical-notes-outline"
        title={asset?.fileName ?? t('tool.music')}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('music.remove')}
            onPress={() => commands.remove({ kind: 'music', id: 'music' })}
          />
        }
      />
      <EditSlider
        label={t('volume')}
        value={volume}
        defaultValue={newMusicVolume}
        {...rangeOf(shape.volume)}
        {...percent}
        apply={setting('volume')}
      />
      <ToggleRow
        label={t('music.lower')}
        value={lowerUnderSpeech}
        onChange={(on) => change({ lowerUnderSpeech: on })}
      />
    </>
  );
  const timing = (
    <>
      <EditSlider
        label={t('music.from')}
        value={fromMs}
        defaultValue={0}
        min={0}
        max={latestMusicStart(asset?.durationMs ?? 0)}
        {...seconds}
        apply={setting('fromMs')}
      />
      <ToggleRow
        label={t('music.loop')}
        hint={t('music.loopHint')}
        value={loop}
        onChange={(on) => change({ loop: on })}
      />
    </>
  );
  const fades = (
    <>
      <EditSlider
        label={t('music.fadeIn')}
        value={fadeInMs}
        defaultValue={0}
        {...rangeOf(shape.fadeInMs.unwrap())}
        {...seconds}
        apply={setting('fadeInMs')}
      />
      <EditSlider
        label={t('music.fadeOut')}
        value={fadeOutMs}
        defaultValue={0}
        {...rangeOf(shape.fadeOutMs.unwrap())}
        {...seconds}
        apply={setting('fadeOutMs')}
      />
    </>
  );
  return (
    <Sections
      sections={[
        { title: t('music.sound'), content: sound },
        { title: t('music.timing'), content: timing },
        { title: t('music.fades'), content: fades },
        tracks,
      ]}
    />
  );
}
