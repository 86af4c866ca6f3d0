import { startChild } from '../../core/childProcess';
import type { Settings } from '../../core/settings';
import { setModelState } from '../../data/modelStates';
import type { Services } from '../../services';
import { SpeechRefusal, type Speak, type VoiceEntry } from './engine';
import { fetchKokoro } from './kokoroFiles';

/** Those that the publisher grades best. Their names begin with the accent and the register. */
export const kokoroVoices: VoiceEntry[] =
  'af_heart af_bella am_michael am_fenrir am_puck bf_emma bm_george bm_fable'.split(' ').map((voice) => ({
    id: `kokoro:${voice}`,
    language: voice.startsWith('a') ? 'en-US' : 'en-GB',
    name: voice.charAt(3).toUpperCase() + voice.slice(4),
    register: voice.charAt(1) === 'f' ? 'female' : 'male',
  }));

/** The model takes 700 MB, and only a second or two to load again. */
const idleMs = 5 * 60_000;
const downloadAgainMs = 15 * 60_000;

/** The words for why no download could make the neural voices work, if that is so. */
export function obstacleTo({ SPEECH_MODEL }: Settings) {
  if (SPEECH_MODEL === 'off') return 'speech:natural_off';
  try {
    import.meta.resolve('kokoro-js');
    return undefined;
  } catch {
    // The package is optional: npm leaves it out where its install script cannot reach the network.
    return 'speech:natural_package';
  }
}

/** The neural voices: a download in the background, and a child process that says one text at a time. */
export class Kokoro {
  private folder?: Promise<string>;
  private child?: ReturnType<typeof startChild>;
  private timer?: NodeJS.Timeout;

  constructor(private readonly services: Services) {}

  /** Returns at once. */
  async start(): Promise<void> {
    const obstacle = obstacleTo(this.services.settings);
    await setModelState(this.services.db, 'speech', obstacle ? 'unavailable' : 'loading');
    if (!obstacle) this.install().catch(() => undefined);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.child?.kill();
    this.child = undefined;
  }

  speak: Speak = async ({ signal, ...utterance }) => {
    const obstacle = obstacleTo(this.services.settings);
    if (obstacle) throw new SpeechRefusal(obstacle);
    const folder = await this.install();
    signal.throwIfAborted();
    clearTimeout(this.timer);
    if (!this.child?.connected) this.child = startChild('kokoro', [folder], { ORT_DISABLE_TELEMETRY: '1' });
    const { child } = this;
    const stop = () => this.stop();
    signal.addEventListener('abort', stop);
    try {
      const [files] = await Promise.all([child.getOneMessage(), child.sendMessage(utterance)]);
      this.timer = setTimeout(stop, idleMs);
      return files as string[];
    } catch (cause) {
      stop();
      throw new Error(`The voice's process ended: ${(await child).stderr.slice(-1000)}`, { cause });
    } finally {
      signal.removeEventListener('abort', stop);
    }
  };

  private install(): Promise<string> {
    return (this.folder ??= this.download());
  }

  private async download(): Promise<string> {
    const { db, log, settings, stopping } = this.services;
    let shownPercent = -1;
    try {
      const folder = await fetchKokoro(settings, stopping, async (share) => {
        const percent = Math.min(100, Math.floor(100 * share));
        if (percent === shownPercent) return;
        if (shownPercent < 0) log.info('downloading the natural voices');
        shownPercent = percent;
        await setModelState(db, 'speech', 'loading', percent / 100);
      });
      await setModelState(db, 'speech', 'ready');
      return folder;
    } catch (error) {
      this.folder = undefined;
      stopping.throwIfAborted();
      log.warn({ reason: String(error) }, 'the natural voices could not be downloaded');
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.install().catch(() => undefined), downloadAgainMs);
      await setModelState(db, 'speech', 'unavailable');
      throw new SpeechRefusal('speech:natural_missing');
    }
  }
}
