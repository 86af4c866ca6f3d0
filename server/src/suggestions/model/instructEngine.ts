import type { AnswerToken, ChatTurn, TaskName } from '@core/suggestions/model/models.types';
import { tasks } from '@core/suggestions/model/tasks';
import {
  LlamaGrammarEvaluationState,
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaModel,
  type Token,
} from 'node-llama-cpp';
import { longestAnswerTokens } from './languageModel.types';
import { loadModel } from './loadModel';

// Room for a prefix and a long question, in Japanese at three tokens a character.
const contextSize = 2048;
// Larger batches are no faster on a CPU, and their buffers would take the two models past 4 GB.
const batchSize = 64;

const asHistory = ({ role, content }: ChatTurn): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

/** Evaluates a task's prefix once, and then answers within its schema. */
async function openTask(
  model: LlamaModel,
  threads: number,
  { prefix, jsonSchema }: (typeof tasks)[TaskName],
) {
  const sequence = (await model.createContext({ contextSize, batchSize, threads })).getSequence();
  const grammar = await model.llama.createGrammarForJsonSchema(jsonSchema as { type: 'string' });
  const chat = resolveChatWrapper(model, {
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      jinjaTemplate: { additionalRenderParameters: { enable_thinking: false } },
    },
  });

  /** Keeps what the model has evaluated of this prompt already, and gives the rest. */
  async function unreadTokens(question: string) {
    const turns: ChatTurn[] = [...prefix, { role: 'user', content: question }];
    const { contextText } = chat.generateContextState({
      chatHistory: [...turns.map(asHistory), { type: 'model', response: [] }],
    });
    const tokens = contextText.tokenize(model.tokenizer);
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    return tokens.slice(sequence.nextTokenIndex);
  }
  await sequence.evaluateWithoutGeneratingNewTokens(await unreadTokens(''));

  return async (question: string): Promise<AnswerToken[]> => {
    const tokens: Token[] = [];
    const answer: AnswerToken[] = [];
    let json = '';
    const steps = sequence.evaluateWithMetadata(
      await unreadTokens(question),
      { confidence: true },
      { grammarEvaluationState: new LlamaGrammarEvaluationState({ model, grammar }) },
    );
    for await (const { token, confidence } of steps) {
      tokens.push(token);
      // A token may hold only part of a character, which then belongs to the next.
      const whole = model.detokenize(tokens).replace(/\uFFFD+$/, '');
      answer.push({ text: whole.slice(json.length), probability: confidence });
      json = whole;
      // The grammar ends in blank lines, which need not be waited for.
      if (/^\s*"(?:[^"\\]|\\.)*"/.test(json) || tokens.length >= longestAnswerTokens) break;
    }
    return answer;
  };
}

export async function openInstructModel(modelPath: string, threads: number) {
  const model = await loadModel(modelPath, threads);
  return {
    label: await openTask(model, threads, tasks.label),
    wording: await openTask(model, threads, tasks.wording),
  };
}
