import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { ToggleRow } from '@components/ToggleRow';
import type { DraftStage } from '@core/approvals/planDraft';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { formatDay, formatDayAndTime, isOverdue } from '@features/approvals/formatDue';

const daysOffered = 22;
const daysAtFirst = 7;
const endOfWorkHour = 17;

/** The end of work on each coming day, and the chosen date if it is none of those. */
function dueDates(days: number, chosen: string | null): string[] {
  const coming = Array.from({ length: days }, (_, day) =>
    setHours(addDays(startOfToday(), day), endOfWorkHour).toISOString(),
  );
  return [...new Set([...coming.filter((date) => !isOverdue(date)), ...(chosen ? [chosen] : [])])].sort();
}

interface Props {
  stage: DraftStage;
  messageError?: string;
  onChange: (stage: DraftStage) => void;
}

/** Folded away until they are wanted or set. */
export function StageOptions({ stage, messageError, onChange }: Props) {
  const { t } = useTranslation('approvals');
  // A mouse cannot scroll sideways.
  const wide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const [showsLater, setShowsLater] = useState(false);
  const isFolded = wide && !showsLater;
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
      <View>
        <OptionChips
          scroll={!wide}
          label={t('request.dueDate')}
          options={[
            { value: null, label: t('request.noDue') },
            ...dueDates(isFolded ? daysAtFirst : daysOffered, dueAt).map((value) => ({
              value,
              label: formatDay(value),
            })),
          ]}
          value={dueAt}
          onChange={(date) => change({ dueAt: date })}
        />
        {!!dueAt && (
          <Text variant="caption" color="muted">
            {t('request.dueHint', { date: formatDayAndTime(dueAt) })}
          </Text>
        )}
        {isFolded && (
          <Button
            variant="plain"
            icon="calendar-outline"
            label={t('request.laterDates')}
            onPress={() => setShowsLater(true)}
            style={styles.later}
          />
        )}
      </View>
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
  later: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  options: { gap: space.md, paddingBottom: space.sm },
});
