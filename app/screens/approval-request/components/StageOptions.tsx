import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { TextField } from '@components/TextField';
import { ToggleRow } from '@components/ToggleRow';
import type { DraftStage } from '@core/approvals/planDraft';
import { space } from '@design/tokens';
import { DueDateField } from './DueDateField';

interface Props {
  stage: DraftStage;
  messageError?: string;
  onChange: (stage: DraftStage) => void;
}

/** Folded away until they are wanted or set. */
export function StageOptions({ stage, messageError, onChange }: Props) {
  const { t } = useTranslation('approvals');
  const [isOpen, setOpen] = useState(false);
  const { dueAt, message, requiresCode } = stage;
  if (!isOpen && !dueAt && !message && !requiresCode) {
    return (
      <Button
        variant="plain"
        icon="options-outline"
        label={t('request.options')}
        onPress={() => setOpen(true)}
        style={styles.unfold}
      />
    );
  }
  function change(fields: Partial<DraftStage>) {
    setOpen(true);
    onChange({ ...stage, ...fields });
  }
  return (
    <View style={styles.options}>
      <DueDateField dueAt={dueAt} onChange={(date) => change({ dueAt: date })} />
      <TextField
        multiline
        label={t('request.message')}
        value={message}
        error={messageError}
        onChangeText={(text) => change({ message: text })}
      />
      <ToggleRow
        label={t('request.requireCode')}
        hint={t('request.requireCodeHint')}
        value={requiresCode}
        onChange={(value) => change({ requiresCode: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unfold: { alignSelf: 'flex-start', marginTop: -space.sm, paddingHorizontal: 0 },
  options: { gap: space.md, paddingBottom: space.sm },
});
