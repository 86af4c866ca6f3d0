import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@components/DateTimeField';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { space } from '@design/tokens';
import { formatDay, isOverdue } from '@features/approvals/formatDue';

const daysOffered = 3;
const endOfWorkHour = 17;

const endOfWork = (daysAhead: number) =>
  setHours(addDays(startOfToday(), daysAhead), endOfWorkHour).toISOString();

/** One tap for the end of work on a coming day; the field beneath then takes any day and time. */
export function DueDateField({
  dueAt,
  onChange,
}: {
  dueAt: string | null;
  onChange: (dueAt: string | null) => void;
}) {
  const { t } = useTranslation('approvals');
  const first = isOverdue(endOfWork(0)) ? 1 : 0;
  const soon = Array.from({ length: daysOffered }, (_, day) => endOfWork(first + day));
  const other = dueAt && !soon.includes(dueAt) ? dueAt : endOfWork(7);
  const hasPassed = !!dueAt && isOverdue(dueAt);
  return (
    <View style={styles.field}>
      <OptionChips
        label={t('request.dueDate')}
        options={[
          { value: null, label: t('request.noDue') },
          ...soon.map((value) => ({ value, label: formatDay(value) })),
          { value: other, label: t('request.otherDate') },
        ]}
        value={dueAt}
        onChange={onChange}
      />
      {!!dueAt && (
        <>
          <DateTimeField
            label={t('request.dueMoment')}
            value={new Date(dueAt)}
            earliest={startOfToday()}
            onChange={(moment) => onChange(moment.toISOString())}
          />
          <Text variant="caption" color={hasPassed ? 'danger' : 'muted'}>
            {t(hasPassed ? 'request.duePassed' : 'request.dueHint')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
