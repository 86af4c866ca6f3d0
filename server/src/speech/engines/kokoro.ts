import { execaNode } from 'execa';
import { childScript } from '../../core/paths';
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

const startChild = (folder: string) =>
  execaNode(childScript('kokoro'), [folder], {
    env: { ORT_DISABLE_TELEMETRY: '1' },
    nodeOptions: [],
    ipc: true,
    stdout: 'ignore',
    buffer: { ipc: false },
    killSignal: 'SIGKILL',
    reject: false,
  });

/** The neural voices: a download in the background, and a child process that says one text at a time. */
export class Kokoro {
  private folder?: Promise<string>;
  private child?: ReturnType<typeof startChild>;
  private timer?: NodeJS.Timeout;

  constructor(private readonly services: Services) {}

  private get isOff(): boolean {
    return this.services.settings.SPEECH_MODEL === 'off';
  }

  /** Returns at once. */
  async start(): Promise<void> {
    await setModelState(this.services.db, 'speech', this.isOff ? 'unavailable' : 'loading');
    if (!this.isOff) this.install().catch(() => undefined);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.child?.kill();
    this.child = undefined;
  }

  speak: Speak = async ({ signal, ...utterance }) => {
    if (this.isOff) throw new SpeechRefusal('speech:natural_off');
    const folder = await this.install();
    signal.throwIfAborted();
    clearTimeout(this.timer);
    if (!this.child?.connected) this.child = startChild(folder);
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
