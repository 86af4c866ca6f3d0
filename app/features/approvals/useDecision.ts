import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '@components/toast';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { limits } from '@core/limits';
import { deviceStorage } from '@data/deviceStorage';
import { useKeptText } from '@data/useKeptText';
import type { ApiError } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { i18n } from '@i18n/i18n';
import type { DecisionAction, Unsent } from './DecisionDialog';
import { linkCall, type PersonalLink } from './linkCall';

/** Holds the request as it was when the dialog opened, so that a yes never slides onto a newer version. */
interface Question {
  action: DecisionAction;
  request: ApprovalRequest;
  unsent?: Unsent;
  visible: boolean;
}

/** The page's input bar and player. */
export interface CommentInBar {
  pause: () => void;
  read: () => Unsent;
  send: () => Promise<void>;
  append: (text: string) => void;
}

const noteKey = ({ linkToken }: PersonalLink, request?: ApprovalRequest, action?: DecisionAction) =>
  `note:${linkToken}:${request?.versionId}:${action}`;

/** Once no decision is wanted any more, an unsent note could not be reached, so it moves to the input bar. */
function useLeftoverNote(key: string | undefined, bar: CommentInBar) {
  const takeOver = useEffectEvent((note: string) => bar.append(note));
  useEffect(() => {
    if (!key) return;
    void deviceStorage.getItem(key).then((note) => {
      if (note) takeOver(note);
      return deviceStorage.removeItem(key);
    });
  }, [key]);
}

/** Call it above whatever the page's layout moves or hides, and give it to `DecisionBar` and `DecisionPrompt`. */
export function useDecision(link: PersonalLink, isPersonal: boolean, bar: CommentInBar) {
  const call = linkCall(link);
  const query = useQuery({
    queryKey: ['review', link.linkToken, 'approval'],
    queryFn: ({ signal }) => lightApi('GET /review/:token/approval', { ...call, signal }),
    enabled: isPersonal,
  });
  const current = query.data?.request;
  const [asked, setAsked] = useState<Question>();
  const [code, setCode] = useState<string>();
  // Fetching a mailed code takes people out of the page, which a phone may then reload.
  const [note, setNote] = useKeptText(noteKey(link, asked?.request, asked?.action));
  useLeftoverNote(
    current && !current.isAwaited && !asked?.visible ? noteKey(link, current, 'request_changes') : undefined,
    bar,
  );
  const close = () => setAsked((question) => question && { ...question, visible: false });

  const answer = useMutation<unknown, ApiError, Question & { note: string }>({
    async mutationFn({ action, request, note }) {
      if (request.needsCode && code) {
        await lightApi('POST /review/:token/approval/verify', { ...call, body: { code } });
        setCode(undefined);
      }
      const body = { versionId: request.versionId };
      if (action === 'withdraw') return lightApi('POST /review/:token/decisions/withdraw', { ...call, body });
      await bar.send();
      return lightApi('POST /review/:token/decisions', {
        ...call,
        body: { ...body, decision: action, note },
      }).catch(async (error: ApiError) => {
        // A colleague's request ended the round first, and the editor needs this one's words as well.
        if (error.code !== 'changes_requested' || action !== 'request_changes') throw error;
        const text = [...note.trim()].slice(0, limits.commentLength).join('');
        if (text)
          await lightApi('POST /review/:token/comments', { ...call, body: { ...body, timeMs: 0, text } });
        showToast(i18n.t('decision:joinedRequest'));
      });
    },
    onSuccess() {
      setNote('');
      close();
    },
    onSettled: () => query.refetch(),
  });

  return {
    link,
    query,
    question:
      asked && current?.versionId === asked.request.versionId ? { ...asked, request: current } : asked,
    answer,
    note,
    setNote,
    code,
    setCode,
    close,
    ask(action: DecisionAction, request: ApprovalRequest) {
      answer.reset();
      bar.pause();
      setAsked({ action, request, unsent: action === 'withdraw' ? undefined : bar.read(), visible: true });
      void query.refetch();
    },
  };
}

export type Deciding = ReturnType<typeof useDecision>;
