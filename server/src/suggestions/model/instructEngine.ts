import { answerJsonSchema } from '@core/suggestions/model/answer.schema';
import { promptPrefix, type ChatTurn } from '@core/suggestions/model/prompt';
import type { AnswerToken } from '@core/suggestions/model/readAnswer';
import {
  LlamaGrammarEvaluationState,
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaModel,
  type Token,
} from 'node-llama-cpp';
import { longestAnswerTokens } from './languageModel.types';

// Room for the prefix and a comment of 1,000 Japanese characters at three tokens each.
const contextSize = 5120;

const asHistory = ({ role, content }: ChatTurn): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

/** Evaluates the prompt's prefix once, and then answers within the schema. */
export async function instructEngine(model: LlamaModel, threads: number) {
  const sequence = (await model.createContext({ contextSize, threads })).getSequence();
  const grammar = await model.llama.createGrammarForJsonSchema(answerJsonSchema as { type: 'array' });
  const chat = resolveChatWrapper(model, { customWrapperSettings: { qwen: { thoughts: 'discourage' } } });

  /** Keeps what the model has evaluated of this prompt already, and gives the rest. */
  async function unreadTokens(question: string) {
    const turns: ChatTurn[] = [...promptPrefix, { role: 'user', content: question }];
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
      if (/["}]\s*\]\s*$/.test(json) || tokens.length >= longestAnswerTokens) break;
    }
    return answer;
  };
}
