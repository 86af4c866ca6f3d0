import { questionFor } from './model/prompt';
import { readAnswer, type AnswerToken } from './model/readAnswer';
import { readPhrases, type PhraseReading } from './reading/readPhrases';
import type { Scene } from './scene';

/** The phrase reader first, and the model for what that leaves. So a weak model never spoils a plain request. */
export async function readComment(
  scene: Scene,
  askModel: (question: string) => Promise<AnswerToken[]>,
): Promise<PhraseReading & { droppedCount?: number }> {
  const reading = readPhrases(scene);
  if (!reading.unread) return reading;
  const left = { ...scene, text: reading.unread };
  const { intents, droppedCount } = readAnswer(await askModel(questionFor(left)), left);
  return { intents, droppedCount, beyondTools: reading.beyondTools && intents.length === 0 };
}
