import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/Button';
import { TextField } from '@components/TextField';
import { showToast } from '@components/toast';
import { addCaptions, captionsOf } from '@core/editing/captions';
import { changeSpeech, latestStartMs, moveItem } from '@core/editing/items';
import { speechDefaults } from '@core/timeline/options';
import { durationOf } from '@core/timeline/placement';
import { speechSchema, type SpeechItem } from '@core/timeline/timeline.schema';
import { SpeechStatusRow } from '@features/speech/SpeechStatusRow';
import { VoicePicker } from '@features/speech/VoicePicker';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { EditSlider, percent, rangeOf } from './EditSlider';
import { ItemList } from './ItemList';
import { Sections } from './Sections';
import { TileRow } from './TileRow';
import { TimeField } from './TimeField';
import { useWordsProblem, WordsField } from './WordsField';

const { shape } = speechSchema;
const breathMs = 200;

function NewSpeech() {
  const { t } = useTranslation('editor');
  const { store, commands } = useEditorSession();
  const script = useEditor((state) => state.script);
  const speech = useEditor(({ settled }) => settled.speech);
  const problem = useWordsProblem(shape.text, script);

  function add() {
    Keyboard.dismiss();
    if (commands.addSpeech(shape.text.parse(script))) store.setState({ script: '' });
  }

  return (
    <>
      <TextField
        hideLabel
        multiline
        label={t('speech.words')}
        placeholder={t('speech.placeholder')}
        value={script}
        onChangeText={(typed) => store.setState({ script: typed })}
        error={script.trim() ? problem : undefined}
      />
      <Button icon="add" label={t('speech.add')} disabled={!!problem} onPress={add} />
      <ItemList items={speech.map(({ id, text, startMs }) => ({ id, startMs, words: text }))} kind="speech" />
    </>
  );
}

function SpeechActions({ item }: { item: SpeechItem }) {
  const { t } = useTranslation(['editor', 'common']);
  const { store, commands, playback, projectId } = useEditorSession();
  const videoMs = useEditor(({ settled }) => durationOf(settled));
  const captioned = useEditor(({ settled }) => captionsOf(settled, item).length > 0);
  const spoken = useSources().spoken.find(({ id }) => id === item.id) ?? item;
  const audioMs = useSources().speech.get(item.id)?.durationMs;
  const lengthMs = spoken.text === item.text ? audioMs : undefined;
  const endMs = item.startMs + (lengthMs ?? 0);

  function caption() {
    if (lengthMs && commands.attempt((timeline) => addCaptions(timeline, item, lengthMs), 'too_many_texts'))
      showToast(t(endMs > videoMs ? 'speech.partlyCaptioned' : 'speech.captioned'));
  }

  /** New speech starts at the playhead, where it must not talk over this one. */
  function addAnother() {
    const { timeMs } = playback.getState();
    if (timeMs >= item.startMs && timeMs < endMs && endMs + breathMs < videoMs)
      playback.seek(endMs + breathMs);
    store.getState().select(undefined);
  }

  return (
    <>
      <SpeechStatusRow projectId={projectId} item={{ ...spoken, startMs: item.startMs }} videoMs={videoMs} />
      <TileRow
        tiles={[
          {
            icon: 'chatbox-ellipses-outline',
            label: t(captioned ? 'speech.updateCaptions' : 'speech.addCaptions'),
            disabled: !lengthMs,
            onPress: caption,
          },
          { icon: 'add-circle-outline', label: t('speech.another'), onPress: addAnother },
          { icon: 'trash-outline', label: t('common:delete'), onPress: commands.remove },
        ]}
      />
    </>
  );
}

function SpeechTiming({ item }: { item: SpeechItem }) {
  const { id, startMs, volume } = item;
  const { t } = useTranslation('editor');
  const { store, playback } = useEditorSession();
  const lastMs = useEditor(({ timeline }) => latestStartMs(timeline, item));
  return (
    <>
      <TimeField
        label={t('start')}
        valueMs={startMs}
        minMs={0}
        maxMs={lastMs}
        fromPlayhead={() => playback.getState().timeMs}
        onChange={(ms) => store.getState().edit((timeline) => moveItem(timeline, id, ms))}
      />
      <EditSlider
        label={t('volume')}
        value={volume ?? speechDefaults.volume}
        defaultValue={speechDefaults.volume}
        {...rangeOf(shape.volume.unwrap())}
        {...percent}
        apply={(timeline, value) => changeSpeech(timeline, id, { volume: value })}
      />
    </>
  );
}

export function SpeechTool() {
  const { t } = useTranslation('editor');
  const { projectId, store } = useEditorSession();
  const { edit } = store.getState();
  const item = useEditor(({ timeline, selection }) => timeline.speech.find(({ id }) => id === selection?.id));
  if (!item) return <Sections key="new" sections={[{ title: t('tool.speech'), content: <NewSpeech /> }]} />;

  const { id } = item;
  const voice = (
    <>
      <VoicePicker
        projectId={projectId}
        value={item.voice}
        text={item.text}
        onChange={(chosen) => edit((timeline) => changeSpeech(timeline, id, { voice: chosen }))}
      />
      <SpeechActions item={item} />
    </>
  );
  const words = (
    <WordsField
      key={id}
      hideLabel
      label={t('speech.words')}
      schema={shape.text}
      value={item.text}
      onChange={(text) => edit((timeline) => changeSpeech(timeline, id, { text }), `words:${id}`)}
    />
  );
  return (
    <Sections
      sections={[
        { title: t('speech.voice'), content: voice },
        { title: t('speech.script'), content: words },
        { title: t('speech.timing'), content: <SpeechTiming key={id} item={item} /> },
      ]}
    />
  );
}
