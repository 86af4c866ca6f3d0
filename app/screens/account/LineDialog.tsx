import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import { limits } from '@core/limits';

interface Props {
  title: string;
  label: string;
  initial: string;
  rule: ZodType<string>;
  saving: { isPending: boolean; error: Error | null };
  onSave: (line: string) => void;
  onClose: () => void;
}

/** Asks for a name. */
export function LineDialog({ title, label, initial, rule, saving, onSave, onClose }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const [typed, setTyped] = useState(initial);
  const { data: line } = rule.safeParse(typed);
  const save = () => line && !saving.isPending && onSave(line);
  return (
    <Dialog
      visible
      keepOpen
      title={title}
      onClose={onClose}
      buttons={[
        <Button key="cancel" variant="secondary" label={t('common:cancel')} onPress={onClose} />,
        <Button
          key="save"
          label={t('common:save')}
          disabled={!line}
          busy={saving.isPending}
          onPress={save}
        />,
      ]}
    >
      <TextField
        label={label}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
        error={line ? saving.error?.message : t('nameRule', { max: limits.personNameLength })}
      />
    </Dialog>
  );
}
