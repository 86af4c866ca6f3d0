import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { useOnUnmount } from '@components/useOnUnmount';
import { parseTimecode } from '@core/timeline/timecode';
import { useTheme } from '@design/theme';
import { space } from '@design/tokens';
import { preciseTime } from '../preciseTime';

interface Props {
  label: string;
  valueMs: number;
  minMs: number;
  maxMs: number;
  onChange: (timeMs: number) => void;
  /** Gives the value that the playhead stands for. */
  fromPlayhead: () => number;
}

// Times are shown in hundredths, so the shown limit may lie just past the real one.
const roundingMs = 5;

export function TimeField({ label, valueMs, minMs, maxMs, onChange, fromPlayhead }: Props) {
  const { t } = useTranslation('editor');
  const { fontSize } = useTheme().type.input;
  const [entry, setEntry] = useState<{ forMs: number; typed?: string; error?: string }>();
  const { typed, error } = entry?.forMs === valueMs ? entry : { typed: undefined, error: undefined };

  function accept(timeMs: number | undefined, shown?: string) {
    const range = { min: preciseTime(minMs), max: preciseTime(maxMs) };
    if (timeMs === undefined) return setEntry({ forMs: valueMs, typed: shown, error: t('field.notATime') });
    if (timeMs < minMs - roundingMs || timeMs > maxMs + roundingMs)
      return setEntry({ forMs: valueMs, typed: shown, error: t('field.timeRange', range) });
    setEntry(undefined);
    onChange(Math.max(minMs, Math.min(timeMs, maxMs)));
  }

  function finishTyping() {
    if (typed !== undefined) accept(parseTimecode(typed), typed);
  }
  useOnUnmount(() => error || finishTyping());

  return (
    <View>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <Button
          variant="plain"
          label={t('field.atPlayhead')}
          accessibilityLabel={`${label}: ${t('field.atPlayhead')}`}
          onPress={() => accept(fromPlayhead())}
        />
        <TextField
          hideLabel
          label={label}
          aria-invalid={!!error}
          value={typed ?? preciseTime(valueMs)}
          onChangeText={(text) => setEntry({ forMs: valueMs, typed: text })}
          onBlur={finishTyping}
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          style={[styles.input, { width: fontSize * 6 }]}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  input: { paddingHorizontal: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
