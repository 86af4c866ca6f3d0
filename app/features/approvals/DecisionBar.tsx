import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { space } from '@design/tokens';
import type { ApiError } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import { DecisionDialog, type DecisionAction } from './DecisionDialog';
import { linkCall, type PersonalLink } from './linkCall';
import { MailedCodeStep } from './MailedCodeStep';
import { RequestState } from './RequestState';

interface Props extends PersonalLink {
  /** The version on screen. */
  versionId: string;
  onShowVersion: (versionId: string) => void;
  /** One row for a header, where the default is a bar under the page. */
  compact?: boolean;
}

/** Holds the request as it was when the dialog opened, so that a yes never slides onto a newer version. */
interface Question {
  action: DecisionAction;
  request: ApprovalRequest;
  visible: boolean;
}

export function DecisionBar({ versionId, onShowVersion, compact, ...link }: Props) {
  const { t } = useTranslation(['decision', 'common']);
  const call = linkCall(link);
  const { data, isError, refetch } = useQuery({
    queryKey: ['review', link.linkToken, 'approval'],
    queryFn: ({ signal }) => lightApi('GET /review/:token/approval', { ...call, signal }),
  });
  const current = data?.request;
  const [question, setQuestion] = useState<Question>();
  const [code, setCode] = useState<string>();
  const close = () => setQuestion((asked) => asked && { ...asked, visible: false });

  const answer = useMutation<unknown, ApiError, Question & { note: string }>({
    async mutationFn({ action, request, note }) {
      if (request.needsCode && code) {
        await lightApi('POST /review/:token/approval/verify', { ...call, body: { code } });
        setCode(undefined);
      }
      const body = { versionId: request.versionId };
      if (action === 'withdraw') await lightApi('POST /review/:token/decisions/withdraw', { ...call, body });
      else
        await lightApi('POST /review/:token/decisions', {
          ...call,
          body: { ...body, decision: action, note },
        });
    },
    onSuccess: close,
    onSettled: () => refetch(),
  });

  function ask(action: DecisionAction, request: ApprovalRequest) {
    answer.reset();
    setQuestion({ action, request, visible: true });
    void refetch();
  }

  if (!current) {
    const retry = { label: t('common:retry'), onPress: refetch };
    return isError && !data ? <Banner tone="danger" message={t('common:loadFailed')} action={retry} /> : null;
  }
  const asked = question && (question.request.versionId === current.versionId ? current : question.request);
  return (
    <View style={compact ? styles.inHeader : styles.bar}>
      <RequestState
        link={link}
        request={current}
        isOnScreen={current.versionId === versionId}
        compact={compact}
        onShow={() => onShowVersion(current.versionId)}
        onAsk={(action) => ask(action, current)}
      />
      {question && asked && (
        <DecisionDialog
          key={asked.versionId}
          visible={question.visible}
          action={question.action}
          request={asked}
          busy={answer.isPending}
          disabled={asked.needsCode && !code}
          error={answer.error}
          onSubmit={(note) => answer.mutate({ ...question, request: asked, note })}
          onClose={close}
        >
          {asked.needsCode && (
            <MailedCodeStep
              link={link}
              code={code}
              error={answer.error?.field === 'code' ? answer.error.message : undefined}
              onChange={setCode}
            />
          )}
        </DecisionDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingBottom: space.sm },
  inHeader: { flexShrink: 1, maxWidth: 640 },
});
