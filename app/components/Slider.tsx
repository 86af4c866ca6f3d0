import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { parseTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { Text } from './Text';
import { useOnUnmount } from './useOnUnmount';

interface Props extends SliderTrackProps {
  /** People see and type `value * scale`: 100 with the unit "%", or 0.001 with "s". */
  scale?: number;
  unit?: string;
}

/** Reads a number with or without its unit, with a decimal comma, or in full-width digits. Else NaN. */
function readNumber(typed: string): number {
  const plain = typed.normalize('NFKC').replace(/[−ー]/, '-').replace(',', '.');
  return Number(/^\s*([+-]?\d*\.?\d+)\D*$/.exec(plain)?.[1]);
}

export function Slider({ scale = 1, unit = '', ...track }: Props) {
  const { label, value, min, max, step, onChange, onCommit, disabled } = track;
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  // The complaint lasts until the value changes.
  const [refusedAt, setRefusedAt] = useState<number>();
  const scaled = (raw: number) => Number((raw * scale).toFixed(2));
  const show = (raw: number) => `${scaled(raw)}${unit}`;
  const shown = show(value);

  function finishTyping() {
    if (typed === undefined) return;
    const number = unit === 's' ? (parseTimecode(typed) ?? NaN) / 1000 : readNumber(typed);
    const valid = number >= scaled(min) && number <= scaled(max);
    setTyped(undefined);
    setRefusedAt(valid ? undefined : value);
    if (!valid) return;
    // A limit is shown rounded, so typing it may overshoot a little.
    const next = Math.min(
      max,
      Math.max(min, Number((number / scale).toFixed(Number.isInteger(step) ? 0 : 6))),
    );
    onChange(next);
    onCommit?.(next);
  }
  useOnUnmount(finishTyping);

  return (
    <View>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <SliderTrack {...track} valueText={shown} />
        <TextInput
          aria-label={t('exactValue', { label })}
          value={typed ?? shown}
          onChangeText={setTyped}
          onBlur={finishTyping}
          editable={!disabled}
          selectTextOnFocus
          // The decimal pad of iOS has no minus sign.
          keyboardType={min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
          returnKeyType="done"
          style={styles.value}
        />
      </View>
      {refusedAt === value && (
        <Text role="alert" variant="caption" color="danger">
          {t('outOfRange', { min: show(min), max: show(max) })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { width: type.body.fontSize * 6.2 },
  value: {
    width: type.input.fontSize * 4,
    height: size.target,
    padding: 0,
    textAlign: 'center',
    fontSize: type.input.fontSize,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: radius.option,
  },
}));
