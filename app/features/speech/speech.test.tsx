import { fireEvent, screen } from '@testing-library/react-native';
import { listOf, renderScreen } from '../../test/renderScreen';
import { SpeechStatusRow } from './SpeechStatusRow';
import { VoicePicker } from './VoicePicker';

const voice = (id, name, fields) => ({
  id,
  name,
  language: 'en-US',
  description: '',
  quality: 'basic',
  status: 'ready',
  progress: null,
  help: null,
  sampleText: 'Hi',
  ...fields,
});
const voices = listOf([
  voice('kokoro:af_heart', 'Heart', { quality: 'natural', status: 'loading', progress: 0.4 }),
  voice('espeak:en-us', 'American English'),
  voice('espeak:fi', 'Finnish', { language: 'fi' }),
]);
const ready = {
  voice: 'espeak:en-us',
  status: 'ready',
  durationMs: 2400,
  url: 'https://server.test/speech.wav',
  error: null,
};
const item = { id: 'line', text: 'Order ahead', voice: 'default', startMs: 9000 };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('failed speech is retried, then shows its length and that it runs past the end', async () => {
  renderScreen(() => <SpeechStatusRow projectId="p" item={item} videoMs={10_000} />, {
    answers: {
      'GET /voices': voices,
      'POST /projects/:id/speech': ({ body }) =>
        body.retry ? ready : { status: 'failed', url: null, error: 'No voice for Khmer.' },
    },
  });
  await screen.findByText('No voice for Khmer.');
  await press('Retry');
  await screen.findByText('2.4 seconds');
  expect(screen.getByText(/runs 1.4 seconds past the end/)).toBeTruthy();
  await press('Listen');
  await screen.findByRole('button', { name: 'Stop' });
});

test('the picker shows the download, plays a sample, and keeps other languages one tap away', async () => {
  const onChange = jest.fn();
  const { requests } = renderScreen(
    () => <VoicePicker projectId="p" value="default" text="Order ahead" onChange={onChange} />,
    {
      answers: { 'GET /voices': voices, 'POST /projects/:id/speech': ready },
    },
  );
  await press(/Voice: Automatic/);
  await screen.findByText('Downloading to the server: 40%');
  await press('Play a sample of American English');
  await screen.findByRole('button', { name: 'Stop' });
  expect(requests.map(({ body }) => body)).toContainEqual({ text: 'Hi', voice: 'espeak:en-us' });
  expect(screen.queryByText('Finnish')).toBeNull();
  await press('Other languages');
  fireEvent.press(screen.getByText('Finnish'));
  expect(onChange).toHaveBeenCalledWith('espeak:fi');
});
