import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@design/theme';
import { currentLanguage } from '@i18n/i18n';
import { formatMoment } from '@utils/dates';
import { Button } from './Button';
import type { DateTimeFieldProps } from './DateTimeField.types';

/** The system's own picker. Android has none for both parts, so it asks for the day and then the time. */
export function DateTimeField({ label, value, earliest, onChange }: DateTimeFieldProps) {
  const { scheme } = useTheme();
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        mode="datetime"
        display="compact"
        accessibilityLabel={label}
        locale={currentLanguage()}
        themeVariant={scheme}
        value={value}
        minimumDate={earliest}
        onValueChange={(_, moment) => onChange(moment)}
        style={styles.field}
      />
    );

  const askForTime = (day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_, moment) => onChange(moment) });
  const shown = formatMoment(value.toISOString());
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={shown}
      accessibilityLabel={`${label}, ${shown}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'date',
          value,
          minimumDate: earliest,
          onValueChange: (_, day) => askForTime(day),
        })
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { alignSelf: 'flex-start' } });
