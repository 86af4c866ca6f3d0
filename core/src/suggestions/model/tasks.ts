import { z } from 'zod';
import { labelAnswers, labelExamples, labelInstructions } from './labelPrompt';
import type { AnswerToken, ChatTurn, TaskName } from './models.types';
import { wordingExamples, wordingInstructions } from './wordingPrompt';

const task = (instructions: string, examples: string[][], schema: z.ZodType<string>) => ({
  schema,
  jsonSchema: z.toJSONSchema(schema) as object,
  /** The same for every comment, so that a model evaluates it once. */
  prefix: [
    { role: 'system', content: instructions },
    ...examples.flatMap(([question = '', answer]) => [
      { role: 'user', content: question },
      { role: 'assistant', content: JSON.stringify(answer) },
    ]),
  ] as ChatTurn[],
});

/** A small model does one narrow job far better than two at once. Each answer is one JSON string. */
export const tasks = {
  label: task(labelInstructions, labelExamples, z.enum(labelAnswers)),
  wording: task(wordingInstructions, wordingExamples, z.string()),
};

/** Nothing, if the answer breaks the task's schema. */
export function readAnswer(name: TaskName, tokens: AnswerToken[]) {
  try {
    return {
      answer: tasks[name].schema.parse(JSON.parse(tokens.map(({ text }) => text).join(''))),
      confidence: tokens.reduce((product, { probability }) => product * probability, 1),
    };
  } catch {
    return undefined;
  }
}
