import { View } from 'react-native';
import { Row } from '@components/Row';
import { usePlaybackValue } from '@features/player/usePlayback';
import { useEditorSession } from '../editorContext';
import { preciseTime } from '../preciseTime';

interface Props {
  items: { id: string; words: string; startMs: number }[];
  kind: 'text' | 'speech';
}

const pageLength = 12;

/** The texts or speech items around the playhead, in time order. */
export function ItemList({ items, kind }: Props) {
  const { store, commands, playback } = useEditorSession();
  const inOrder = [...items].sort((a, b) => a.startMs - b.startMs);
  const page = usePlaybackValue(playback, ({ timeMs }) =>
    Math.floor(Math.max(0, inOrder.filter(({ startMs }) => startMs <= timeMs).length - 1) / pageLength),
  );
  const first = Math.max(0, Math.min(page * pageLength, inOrder.length - pageLength - 1));
  function open(id: string) {
    store.getState().select({ kind, id });
    commands[kind === 'text' ? 'showText' : 'showSpeech'](id);
  }
  return (
    <View>
      {inOrder.slice(first, first + pageLength + 1).map(({ id, words, startMs }) => (
        <Row key={id} flush chevron title={words} subtitle={preciseTime(startMs)} onPress={() => open(id)} />
      ))}
    </View>
  );
}
