import { DecisionDialog } from './DecisionDialog';
import { MailedCodeStep } from './MailedCodeStep';
import type { Deciding } from './useDecision';

/** Mount it once, outside of anything that hides when the keyboard opens. */
export function DecisionPrompt({
  deciding: { link, question, answer, note, setNote, code, setCode, close },
}: {
  deciding: Deciding;
}) {
  if (!question) return null;
  const { request, action, unsent, visible } = question;
  return (
    <DecisionDialog
      key={request.versionId}
      visible={visible}
      action={action}
      request={request}
      unsent={unsent}
      busy={answer.isPending}
      disabled={request.needsCode && !code}
      error={answer.error}
      note={note}
      onNoteChange={setNote}
      onSubmit={() => answer.mutate({ ...question, note })}
      onClose={close}
    >
      {request.needsCode && (
        <MailedCodeStep
          link={link}
          code={code}
          error={answer.error?.field === 'code' ? answer.error.message : undefined}
          onChange={setCode}
        />
      )}
    </DecisionDialog>
  );
}
