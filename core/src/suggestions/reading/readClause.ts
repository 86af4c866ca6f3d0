import { isAboutTiming, type Place } from '../intent';
import { textsInView } from '../scene';
import { readDrawing } from '../targets/drawing';
import { percentIn, pointSizeIn } from '../words/amounts';
import { alike } from '../words/likeness';
import { terms } from '../words/terms';
import { fromTheStart, rangeIn, timesIn } from '../words/times';
import { arriving, describing, leaving, moving, staying } from '../words/verbs';
import { placeIn } from './placeIn';
import { readColor } from './readColor';
import { readRemoval } from './readRemoval';
import { readScales } from './readScales';
import { isHeard, plainness, requested, type Reading, type Statement } from './statement';

const pointing = terms(
  'here|there|arrow|spot|gap|this way',
  'ここ|こっち|こちら|矢印|この(?:辺|あたり|位置)',
);
const justMove = terms('move|reposition|relocate', '移動|動かし|位置を変え|ずらし');

const isPlain = (reading: Reading) => reading.plainness > plainness.symptom;
const move = (to: Place, plain: number): Reading => ({
  ask: { about: 'text', change: 'move', to },
  plainness: plain,
});

/** Whether the clause gives a time for something to begin or end. */
function schedules(cue: string): boolean {
  const timed = timesIn(cue).length > 0 || fromTheStart.test(cue);
  const withAnother =
    alike.test(cue) &&
    (arriving.test(cue) || /time|long|同時|タイミング/.test(cue)) &&
    !/line .*up|align/.test(cue);
  return (
    withAnother ||
    (rangeIn(cue) !== undefined && !describing.test(cue)) ||
    (timed &&
      !/^(?:th[a-z]+ )?[a-z]+ at the (?:start|beginning)/.test(cue) &&
      [arriving, leaving, moving, staying].some((verbs) => verbs.test(cue)))
  );
}

function readText(statement: Statement, scaled: Reading[]): Reading[] {
  const { cue, subject, scene } = statement;
  const color = readColor(statement);
  const sized =
    pointSizeIn(cue) !== undefined ||
    (alike.test(cue) && terms('size|as (?:big|large|small) as', 'サイズ|大きさ').test(cue));
  const readings = [
    ...(color ? [color] : []),
    ...(sized ? [requested({ about: 'text', change: 'bigger' })] : []),
    ...scaled,
  ];

  // "Up" and "in" are no directions in "bring it up sooner".
  const still = readings.filter(({ ask }) => ask.change !== 'move');
  if (still.some((reading) => isAboutTiming(reading.ask) && isPlain(reading))) return still;
  const place = placeIn(cue, readings.length === 0);
  if (place && place.plainness > plainness.symptom) return [move(place.to, place.plainness), ...still];
  if (readings.some(isPlain) && !(timesIn(cue).length > 0 && still.length === 0)) return readings;
  if (subject !== undefined && schedules(cue)) return [requested({ about: 'text', change: 'retime' })];
  if ((moving.test(cue) || pointing.test(cue)) && readDrawing(scene).destination)
    return [move('as drawn', plainness.request)];
  if (place && (subject !== undefined || readings.length === 0))
    return [move(place.to, place.plainness), ...readings];
  return readings.length === 0 && justMove.test(cue) ? [move('away', plainness.symptom)] : readings;
}

/** Everything that one clause asks for, apart from new wording. */
export function readClause(statement: Statement): Reading[] {
  const { cue, subject, scene } = statement;
  const scaled = readScales(statement);
  const removal = readRemoval(
    statement,
    scaled.some((reading) => reading.plainness === plainness.request),
  );
  if (removal) return [requested(removal)];

  if (isHeard(subject) && !scaled.some(isPlain)) {
    // A level or a time says everything; the direction then goes unused.
    if (percentIn(cue)) return [requested({ about: subject, change: 'quieter' })];
    if (subject === 'voiceover' && (schedules(cue) || fromTheStart.test(cue)))
      return [...scaled, requested({ about: subject, change: 'retime' })];
  }
  const mayBeText =
    /#[\da-f]{6}/.test(cue) ||
    subject === 'text' ||
    subject === 'hint' ||
    (subject === undefined && textsInView(scene).length > 0);
  return mayBeText ? readText(statement, scaled) : scaled;
}
