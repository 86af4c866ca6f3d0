import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  initial: string;
  rule: ZodType<string>;
  /** Shown while the rule is broken. */
  ruleWords: string;
  saving: { isPending: boolean; error: Error | null };
  onSave: (line: string) => void;
  onClose: () => void;
}

/** Asks for one line, such as a name or a title. */
export function LineDialog({ title, label, initial, rule, ruleWords, saving, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const { data: line } = rule.safeParse(typed);
  const save = () => line && !saving.isPending && onSave(line);
  return (
    <Dialog
      visible
      keepOpen
      title={title}
      onClose={onClose}
      cancellable
      buttons={[
        <Button key="save" label={t('save')} disabled={!line} busy={saving.isPending} onPress={save} />,
      ]}
    >
      <TextField
        label={label}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
        error={line ? saving.error?.message : ruleWords}
      />
    </Dialog>
  );
}
