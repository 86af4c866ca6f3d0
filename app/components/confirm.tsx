import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

// The question outlives `answer`, so that its words stay while the dialog fades.
const useQuestion = create<{ question?: Question; answer?: (yes: boolean) => void }>(() => ({}));

/** Close any other dialog first: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().answer?.(false);
  return new Promise((answer) => useQuestion.setState({ question, answer }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { question, answer } = useQuestion();
  if (!question) return null;
  const reply = (yes: boolean) => () => {
    useQuestion.setState({ answer: undefined });
    answer?.(yes);
  };
  return (
    <Dialog
      visible={!!answer}
      title={question.title}
      message={question.message}
      onClose={reply(false)}
      buttons={[
        <Button
          key="no"
          variant="secondary"
          label={question.cancelLabel ?? t('cancel')}
          onPress={reply(false)}
        />,
        <Button
          key="yes"
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={reply(true)}
        />,
      ]}
    />
  );
}
