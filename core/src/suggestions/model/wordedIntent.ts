import type { Intent } from '../intent';
import type { PhraseReading } from '../reading/readPhrases';
import { readSpelling } from '../reading/readSpelling';
import { textsInView, type Scene } from '../scene';
import { findSpeech } from '../targets/findSpeech';
import { findTexts } from '../targets/findTexts';
import { piecesOf } from '../targets/mentions';
import { editDistance, findAll, fold, quotationsIn } from '../words/terms';
import { correctedValue } from '../words/values';
import type { Request } from './chooseLabels';
import type { Models } from './models.types';
import { readAnswer } from './tasks';
import { wordingQuestion } from './wordingPrompt';

type WordedRequest = Omit<Request, 'label'> & { about: 'text' | 'voiceover'; change: 'reword' | 'add' };

/** Beyond this many characters, a small model no longer copies faithfully. */
const longest = { line: 160, comment: 400 };
const leastConfidence = 0.1;

async function written(line: string | undefined, { text }: Scene, { ask }: Models) {
  if (!ask || (line?.length ?? 0) > longest.line || text.length > longest.comment) return undefined;
  const reply = readAnswer('wording', await ask('wording', wordingQuestion(line, text)));
  return reply && reply.confidence >= leastConfidence ? reply.answer.trim() : undefined;
}

/** A model may invent nothing: each word must be the line's own, the comment's, or a respelling of the line's. */
function isGrounded(words: string, line: string, scene: Scene): boolean {
  const [own, said] = [piecesOf(fold(line)).map(({ text }) => text), fold(scene.text)];
  const misspelled = own.filter((word) => word.length > 3 && !scene.spelling.isWord(word));
  const isKnown = (word: string) =>
    own.includes(word) ||
    said.includes(/\d+(?:[.,:]\d+)*/.exec(word)?.[0] ?? word) ||
    own.some((other) => other.endsWith(word.replace(/^[$€£¥]/, ''))) ||
    (scene.spelling.isWord(word) && misspelled.some((other) => editDistance(other, word) <= 2));
  return piecesOf(fold(words)).every(({ text }) => isKnown(text));
}

/** Where the line has one number and the request one other, the second replaces the first. */
function otherNumber(line: string, said: string) {
  const numbersIn = (text: string) => findAll(/\d+(?:[.,]\d+)*/, fold(text)).map((found) => found.text);
  const [old, ...others] = numbersIn(line);
  const [fresh, ...rivals] = numbersIn(said).filter((number) => number !== old);
  return old && fresh && others.length + rivals.length === 0 ? { old, new: fresh } : undefined;
}

async function addition(request: WordedRequest, scene: Scene, models: Models): Promise<Intent[]> {
  const words = await written(undefined, scene, models);
  const start = words ? fold(scene.text).indexOf(fold(words)) : -1;
  if (!words || start < 0 || words.length === scene.text.length) return [];
  const end = start + words.length;
  const said = scene.text.slice(0, start) + scene.text.slice(end);
  return [{ ...request, change: 'add', new: scene.text.slice(start, end), said }];
}

async function correction(request: WordedRequest, scene: Scene, models: Models): Promise<Intent[]> {
  const open = { ...request, change: 'reword', old: '', new: '' } as const;
  const respelled = request.about === 'text' && readSpelling(scene);
  if (respelled) return [{ ...request, ...respelled }];
  const whole = { ...open, named: scene.text };
  const line =
    request.about === 'text' ? findTexts(whole, scene)[0]?.content : findSpeech(whole, scene)[0]?.text;
  if (line === undefined) return [];
  // A new date or price says by its kind which text it is for.
  const rivals = request.about === 'text' ? textsInView(scene).map(({ content }) => content) : [];
  const value =
    [line, ...rivals].map((each) => correctedValue(each, scene.text)).find(Boolean) ??
    otherNumber(line, request.said);
  if (value) return [{ ...whole, old: value.old, new: value.new }];
  const words = await written(line, scene, models);
  return words && words !== line && isGrounded(words, line, scene)
    ? [{ ...whole, old: line, new: words }]
    : [];
}

/** The new words for a request: those that the phrase reader found, or else the instruct model's. */
export async function wordedIntent(
  request: WordedRequest,
  scene: Scene,
  { intents }: PhraseReading,
  models: Models,
): Promise<Intent[]> {
  const { about, change } = request;
  // A line is only guessed at if the comment does not quote the words that go.
  const isGuess = (intent: Intent) => 'old' in intent && !fold(scene.text).includes(fold(intent.old));
  const read = intents.filter((intent) => 'new' in intent);
  const agreeing = read.filter(
    (intent) => intent.change === change && (intent.about === about || !isGuess(intent)),
  );
  // In "should say Priya", one bare word replaces a part of the line far more often than all of it.
  const isFragment = (intent: Intent) =>
    intent.change === 'reword' &&
    !intent.old &&
    !intent.appends &&
    !intent.new.includes(' ') &&
    quotationsIn(fold(scene.text)).length === 0;
  if (agreeing.length === 1 && agreeing.every(isFragment)) {
    const corrected = await correction(request, scene, models);
    if (corrected.length > 0) return corrected;
  }
  if (agreeing.length > 0)
    return agreeing.map((intent) =>
      intent.change === 'reword' && intent.old ? intent : { ...intent, about },
    );
  if (read[0] && change === 'add') return [{ ...read[0], about, change }];
  if (change === 'add') return addition(request, scene, models);
  const corrected = await correction(request, scene, models);
  return corrected.length > 0 || !read[0] ? corrected : [{ ...read[0], about, change, old: '' }];
}
