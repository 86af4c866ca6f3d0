import type { Span } from '../../changes/carrySpan';
import { durationOf, placeClips } from '../../timeline/placement';
import type { Scene } from '../scene';
import { stepsIn } from '../words/amounts';
import { terms } from '../words/terms';
import { rangeIn, rightHere, theEnd, timesIn } from '../words/times';
import { clamp } from './numbers';

export type TimingChange = 'longer' | 'shorter' | 'earlier' | 'later' | 'retime';

const shortestMs = 1000;
const ending = terms('until|till|through|ends?|disappears?|gone|off|out', 'まで|消');
const fromTheStart = terms(
  '(?:from|at|to) the (?:very )?(?:start|beginning|first frame|top)|(?:right|straight) away|immediately|first frame',
  '(?:最初|冒頭|頭|始め|はじめ)から|すぐに?出',
);

/** The times that the words give outright, if they give any. */
function statedTimes(change: TimingChange, now: Span, said: string, scene: Scene): Partial<Span> | undefined {
  const lengthens = change === 'longer' || change === 'shorter';
  const range = rangeIn(said);
  const movesOne =
    range && Math.abs(range.startMs - now.startMs) < 600 && /\b(?:move|push|shift|delay)\b/.test(said);
  if (range && !movesOne) return range;

  const times = timesIn(said).filter(
    ({ start }) => !/(?:not|instead of|than|only)(?: at| for)? $/.test(said.slice(0, start)),
  );
  const time = times.at(-1);
  if (time) {
    const [before, after] = [said.slice(0, time.start), said.slice(time.end)];
    const relative =
      /\b(?:by|another|extra|additional)\b[a-z ]*$|あと$|もう$/.test(before) ||
      /more|extra|another/.test(said.slice(time.start, time.end)) ||
      /^(?: or (?:so|two))? (?:longer|shorter|earlier|later|sooner|more|less)|^(?:ほど|くらい|ぐらい|程度|だけ)?(?:長く|短く|早|遅|[延伸]ば|縮|後ろ?に|前に)/.test(
        after,
      );
    const isMoment =
      time.clock ||
      /\b(?:at|until|till|from|after)(?: the| about| around)? $/.test(before) ||
      /^(?:目|地点|あたり|くらい|頃)?(?:から|まで|の|に(?!し)|で消| mark| in)/.test(after);
    if (!relative && isMoment) {
      const waits = /(?:wait|hold off|delay|not|n't).*(?:until|till)/.test(before);
      return !waits && (lengthens || ending.test(said)) ? { endMs: time.ms } : { startMs: time.ms };
    }
    const isLength =
      !relative &&
      (change === 'retime' ||
        (lengthens &&
          (/\b(?:for|to|least)(?: about| a full)? $/.test(before) ||
            /^(?:間|は|以上|.{0,3}に)/.test(after))));
    if (isLength && (change !== 'longer' || time.ms > now.endMs - now.startMs))
      return { endMs: now.startMs + time.ms };
    const signed = change === 'longer' || change === 'later' ? time.ms : -time.ms;
    return lengthens ? { endMs: now.endMs + signed } : { startMs: now.startMs + signed };
  }
  const durationMs = durationOf(scene.timeline);
  if (change === 'longer' && (theEnd.test(said) || /rest|whole|entire|ずっと/.test(said))) {
    const shot = placeClips(scene.timeline).find(({ endMs }) => endMs > now.endMs);
    return { endMs: shot && terms('shot|clip|scene', 'シーン|カット').test(said) ? shot.endMs : durationMs };
  }
  if (!lengthens && change !== 'later' && fromTheStart.test(said)) {
    const shot =
      terms('shot|clip|scene', 'シーン|カット').test(said) &&
      placeClips(scene.timeline).find(({ endMs }) => endMs > now.startMs);
    return { startMs: shot ? shot.startMs : 0 };
  }
  if (rightHere.test(said) || /already/.test(said)) {
    if (
      (change === 'earlier' && scene.timeMs < now.startMs - 300) ||
      (change === 'retime' && !ending.test(said))
    )
      return { startMs: scene.timeMs };
    if (
      (change === 'longer' && scene.timeMs > now.endMs + 500) ||
      (change === 'shorter' && scene.timeMs > now.startMs + shortestMs && scene.timeMs < now.endMs - 300)
    )
      return { endMs: scene.timeMs };
  }
  return undefined;
}

/** The new times of a text or a speech item, within the video. An end that is left out stays. */
export function retime(
  change: TimingChange,
  now: Span,
  said: string,
  scene: Scene,
): Partial<Span> & { exact: boolean } {
  const durationMs = durationOf(scene.timeline);
  const length = now.endMs - now.startMs;
  const steps = stepsIn(said);
  const stated = statedTimes(change, now, said, scene);
  const vague: Record<TimingChange, Partial<Span>> = {
    longer:
      now.endMs > durationMs - 200
        ? { startMs: now.startMs - 2000 * steps }
        : { endMs: now.endMs + 2000 * steps },
    shorter: { endMs: now.endMs - Math.min(length / 2, 1500 * steps) },
    earlier: { startMs: now.startMs - 1250 * steps },
    later: { startMs: now.startMs + 1250 * steps },
    retime: {},
  };
  let { startMs, endMs } = stated ?? vague[change];
  if (
    startMs !== undefined &&
    endMs === undefined &&
    (now.endMs - startMs < shortestMs || now.startMs - startMs > length + 3000) &&
    !fromTheStart.test(said)
  )
    endMs = startMs + length;
  if (startMs !== undefined) startMs = Math.round(clamp(startMs, 0, durationMs - 200));
  if (endMs !== undefined) endMs = Math.round(clamp(endMs, 0, durationMs));
  return { startMs, endMs, exact: stated !== undefined };
}
