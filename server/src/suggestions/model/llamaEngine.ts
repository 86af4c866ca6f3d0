import { answerJsonSchema } from '@core/suggestions/model/answer.schema';
import { promptPrefix, type ChatTurn } from '@core/suggestions/model/prompt';
import {
  getLlama,
  LlamaGrammarEvaluationState,
  LlamaLogLevel,
  resolveChatWrapper,
  type ChatHistoryItem,
  type GbnfJsonSchema,
  type Token,
} from 'node-llama-cpp';
import { longestAnswerTokens, type RawAnswer } from './languageModel.types';

// Room for the prefix and a comment of 1,000 Japanese characters at three tokens each.
const contextSize = 5120;

const asHistory = ({ role, content }: ChatTurn): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

/** Loads a GGUF file and evaluates the prompt's prefix. The function it gives answers one question at a time. */
export async function loadEngine(modelPath: string, threads: number) {
  const llama = await getLlama({
    gpu: false,
    build: 'never',
    maxThreads: threads,
    logLevel: LlamaLogLevel.error,
  });
  const model = await llama.loadModel({ modelPath });
  const sequence = (await model.createContext({ contextSize, threads })).getSequence();
  const grammar = await llama.createGrammarForJsonSchema(answerJsonSchema as GbnfJsonSchema);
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

  return async (question: string): Promise<RawAnswer> => {
    const tokens: Token[] = [];
    let confidence = 1;
    const trace: unknown[] = [];
    const steps = sequence.evaluateWithMetadata(
      await unreadTokens(question),
      { confidence: true },
      { grammarEvaluationState: new LlamaGrammarEvaluationState({ model, grammar }) },
    );
    for await (const step of steps) {
      tokens.push(step.token);
      confidence *= step.confidence;
      trace.push([model.detokenize([step.token]), +step.confidence.toFixed(3)]);
      if (/["}]\s*\]\s*$/.test(model.detokenize(tokens)) || tokens.length >= longestAnswerTokens) break;
    }
    return { json: model.detokenize(tokens), confidence, trace } as RawAnswer;
  };
}
