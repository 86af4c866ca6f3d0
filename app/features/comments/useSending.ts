import { useMutation } from '@tanstack/react-query';
import type { NewComment } from '@core/review/comment.schema';
import type { ApiError } from '@features/api/ApiError';
import { newId } from '@utils/newId';
import type { Composer } from './useComposer';

export type Outgoing = NewComment & { versionId: string; teamOnly?: boolean };

function outgoing({ store, here }: Composer): Outgoing {
  const { comment, reply } = store.getState();
  if (reply) {
    const { id, text, parentId, versionId, teamOnly } = reply;
    return { id, text, parentId, versionId, teamOnly };
  }
  const { id, text, strokes, moment } = comment;
  const { versionId, timeMs, endMs } = moment ?? here();
  return { id, text, versionId, timeMs, endMs, annotation: { strokes } };
}

/** Sends what is in the bar, and empties it only once the server has it. */
export function useSending(composer: Composer, post: (comment: Outgoing) => Promise<unknown>) {
  const { store } = composer;
  const { mutate, mutateAsync, isPending, error, reset } = useMutation<unknown, ApiError, Outgoing>({
    mutationFn: (comment) => post(comment),
    onSuccess(_answer, sent) {
      const { comment, reply } = store.getState();
      // Whatever was typed while it was on its way begins the next one.
      const rest = (text: string) =>
        text.startsWith(sent.text) ? text.slice(sent.text.length).trimStart() : text;
      if (reply && reply.id === sent.id)
        store.setState({
          reply: rest(reply.text) ? { ...reply, id: newId(), text: rest(reply.text) } : undefined,
        });
      if (comment.id !== sent.id) return;
      composer.discard();
      if (rest(comment.text) && !reply) composer.type(rest(comment.text));
    },
  });

  /** The reply and the comment beneath it, where they have words. Throws if one is refused. */
  async function sendAll() {
    if (store.getState().reply?.text.trim()) await mutateAsync(outgoing(composer));
    store.setState({ reply: undefined });
    if (store.getState().comment.text.trim()) await mutateAsync(outgoing(composer));
  }
  return { send: () => isPending || mutate(outgoing(composer)), sendAll, sending: isPending, error, reset };
}
