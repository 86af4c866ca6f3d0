import { clamp } from '../../clamp';
import type { Span } from '../../changes/carrySpan';
import { durationOf, placeClips } from '../../timeline/placement';
import type { Scene } from '../scene';
import { stepsIn } from '../words/amounts';
import { terms } from '../words/terms';
import { fromTheStart, isMoment, rangeIn, rightHere, theEnd, timesIn, type SaidTime } from '../words/times';

export interface Retiming {
  change: 'longer' | 'shorter' | 'earlier' | 'later' | 'retime';
  now: Span;
  said: string;
  /** Another text whose times it should share. */
  landmark?: Span;
}

const shortestMs = 1000;
const ending = terms(
  'until|till|til|through|ends?|finish(?:es)?|disappears?|vanish(?:es)?|gone|off|out|stay|long',
  'まで|消|アウト|終',
);
const keepsLength = terms('same (?:duration|length)|slide|shift the whole', '(?:長さ|尺)は(?:そのまま|同じ)');
const waiting = /(?:wait|back|hold off|delay|not|n't).*\b(?:until|till?)\b/;
const aShot = terms('shot|clip|scene', 'シーン|カット');
const comparative =
  /^(?: or (?:so|two))? (?:longer|shorter|earlier|later|sooner|more|less)|^(?:ほど|くらい|ぐらい|程度|だけ)?(?:長く|短く|早|遅|[延伸]ば|縮|待|後ろ?に|前に)/;

/** A time can be a moment ("until 0:15"), a length ("for 5 seconds") or a difference ("2 seconds longer"). */
function timesFrom(time: SaidTime, { change, now, said }: Retiming): Partial<Span> {
  const [before, after] = [said.slice(0, time.start), said.slice(time.end)];
  // "Up by 0.5s" and "gone by the 5 second mark".
  const isDeadline = /\b(?:be|is) (?:[a-z]+ ){1,2}by (?:the )?$/.test(before);
  const isDifference =
    !time.clock &&
    ((/\b(?:by|another|extra|additional)\b[a-z ]*$|あと$|もう$/.test(before) && !isDeadline) ||
      /more|extra|another/.test(said.slice(time.start, time.end)) ||
      comparative.test(after));
  const ofEnd = change === 'longer' || change === 'shorter';
  const waits = waiting.test(before) || (change === 'later' && /\bwait|待/.test(said));
  if (
    !isDifference &&
    (isDeadline || isMoment(time, said) || /^(?:目|あたり|頃)?(?:の|に(?!し))/.test(after))
  )
    return !waits && (ofEnd || ending.test(said)) ? { endMs: time.ms } : { startMs: time.ms };

  const isLength =
    !isDifference &&
    (change === 'retime' ||
      (ofEnd &&
        (/\b(?:for|to|least)(?: about| a full)? $/.test(before) ||
          /^(?:間|は|以上|.{0,3}に)|enough|plenty|十分/.test(after))));
  if (isLength && (change !== 'longer' || time.ms > now.endMs - now.startMs))
    return { endMs: now.startMs + time.ms };
  if (change === 'earlier' || change === 'later')
    return { startMs: now.startMs + (change === 'later' ? time.ms : -time.ms) };
  return { endMs: now.endMs + (change === 'shorter' ? -time.ms : time.ms) };
}

/** The times that the words give outright, if they give any. */
function statedTimes(retiming: Retiming, scene: Scene): Partial<Span> | undefined {
  const { change, now, said, landmark } = retiming;
  const range = rangeIn(said, /\bfrom\b/.test(said));
  if (range && !(Math.abs(range.startMs - now.startMs) < 600 && /\b(?:move|push|shift|delay)\b/.test(said)))
    return range;
  // A time that is already the case is the complaint, and not the wish.
  const isCurrent = ({ ms, start }: SaidTime) =>
    (/\bat $/.test(said.slice(0, start)) && (ms === now.startMs || ms === now.endMs)) ||
    /(?:not|instead of|than|only)(?: at| for)? $/.test(said.slice(0, start));
  const moments = timesIn(said).filter((each) => isMoment(each, said));
  const [startMs = 0, endMs = 0] = moments.map(({ ms }) => ms).sort((a, b) => a - b);
  // "In at 0:03, out at 0:07".
  if (change === 'retime' && moments.length === 2 && ending.test(said) && !/\bnot\b|instead|なく/.test(said))
    return { startMs, endMs };
  const time = timesIn(said).findLast((candidate) => !isCurrent(candidate));
  if (time) return timesFrom(time, retiming);

  const ofEnd = change === 'longer' || change === 'shorter' || (change === 'retime' && ending.test(said));
  if (landmark)
    return ofEnd
      ? { endMs: landmark.endMs }
      : { startMs: /after/.test(said) ? landmark.endMs : landmark.startMs };
  const shotAt = (timeMs: number) =>
    aShot.test(said) ? placeClips(scene.timeline).find(({ endMs }) => endMs > timeMs) : undefined;
  if (
    ofEnd &&
    change !== 'shorter' &&
    (theEnd.test(said) ||
      /rest|whole|entire|ずっと|(?:shot|scene) (?:changes|ends)|next (?:shot|scene)/.test(said))
  )
    return { endMs: shotAt(now.endMs)?.endMs ?? durationOf(scene.timeline) };
  if (!ofEnd && change !== 'later' && fromTheStart.test(said))
    return { startMs: shotAt(now.startMs)?.startMs ?? 0 };

  const { timeMs } = scene;
  if (!rightHere.test(said) && !/already/.test(said)) return undefined;
  if ((change === 'earlier' && timeMs < now.startMs - 300) || (change === 'retime' && !ofEnd))
    return { startMs: timeMs };
  const endsHere =
    change === 'longer'
      ? timeMs > now.endMs + 500
      : ofEnd && timeMs > now.startMs + shortestMs && timeMs < now.endMs - 300;
  return endsHere ? { endMs: timeMs } : undefined;
}

/** The new times of a text or a speech item, within the video. An end that is left out stays. */
export function retime(retiming: Retiming, scene: Scene): Partial<Span> & { exact: boolean } {
  const { change, now, said } = retiming;
  const durationMs = durationOf(scene.timeline);
  const length = now.endMs - now.startMs;
  const steps = stepsIn(said);
  const stated = statedTimes(retiming, scene);
  const vague = {
    longer:
      now.endMs > durationMs - 200
        ? { startMs: now.startMs - 2000 * steps }
        : { endMs: now.endMs + 2000 * steps },
    shorter: { endMs: now.endMs - Math.min(length / 2, 1500 * steps) },
    earlier: { startMs: now.startMs - 1250 * steps },
    later: { startMs: now.startMs + 1250 * steps },
    retime: {},
  };
  const { startMs, endMs: statedEndMs }: Partial<Span> = stated ?? vague[change];
  // A start that moves far takes the end with it.
  const movesWhole =
    startMs !== undefined &&
    (keepsLength.test(said) ||
      now.endMs - startMs < shortestMs ||
      (now.startMs - startMs > length + 3000 && !fromTheStart.test(said)));
  const endMs = statedEndMs ?? (movesWhole ? startMs + length : undefined);
  return {
    startMs: startMs === undefined ? undefined : Math.round(clamp(startMs, 0, durationMs - 200)),
    endMs: endMs === undefined ? undefined : Math.round(clamp(endMs, 0, durationMs)),
    exact: stated !== undefined,
  };
}
