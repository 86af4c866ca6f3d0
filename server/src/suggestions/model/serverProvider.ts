import { tasks } from '@core/suggestions/model/tasks';
import axios from 'axios';
import { z } from 'zod';
import { longestAnswerTokens, type InstructProvider } from './languageModel.types';

const modelList = z.object({ data: z.array(z.object({ id: z.string() })).min(1) });
const choice = z.object({
  message: z.object({ content: z.string().nullable() }),
  logprobs: z
    .object({ content: z.array(z.object({ token: z.string(), logprob: z.number() })).nullish() })
    .nullish(),
});
const completion = z.object({ choices: z.tuple([choice], choice) });

const warmUpMs = 10 * 60_000;

/** The operator's own OpenAI-compatible server. Without a `name`, it is asked for the first model that it lists. */
export function serverProvider(
  address: string,
  key: string | undefined,
  name: string | undefined,
): InstructProvider {
  const url = new URL(address);
  const http = axios.create({
    baseURL: url.pathname === '/' ? new URL('/v1', url).href : address,
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    maxRedirects: 0,
    maxContentLength: 2 ** 20,
  });
  const closing = new AbortController();
  let model = name;

  const answer: InstructProvider['answer'] = async ({ task, question }, signal) => {
    const request = {
      model,
      messages: [...tasks[task].prefix, { role: 'user', content: question }],
      response_format: { type: 'json_schema', json_schema: { name: task, schema: tasks[task].jsonSchema } },
      temperature: 0,
      max_tokens: longestAnswerTokens,
      logprobs: true,
      top_logprobs: 1,
      // llama.cpp and vLLM would let a reasoning model spend every token on its thoughts.
      chat_template_kwargs: { enable_thinking: false },
    };
    const { data } = await http.post<unknown>('chat/completions', request, { signal });
    const [{ message, logprobs }] = completion.parse(data).choices;
    const text = message.content ?? '';
    const tokens = (logprobs?.content ?? []).map(({ token, logprob }) => ({
      text: token,
      probability: Math.exp(logprob),
    }));
    if (tokens.map((token) => token.text).join('') === text) return tokens;
    // Tokens that hold part of a character do not add up to the text, and some servers give none.
    return [{ text, probability: tokens.reduce((product, { probability }) => product * probability, 1) }];
  };

  return {
    async open() {
      const signal = AbortSignal.any([closing.signal, AbortSignal.timeout(warmUpMs)]);
      model ??= modelList.parse((await http.get('models', { signal })).data).data[0]?.id;
      await answer({ task: 'label', question: 'Looks good' }, signal);
      return `${url.host} ${model}`;
    },
    answer,
    close: () => closing.abort(),
  };
}
