import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';
import { hexColor } from '@core/fields';
import { themedStyles } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';

const swatches = {
  white: '#FFFFFF',
  black: '#000000',
  yellow: '#FFD60A',
  orange: '#FF8A00',
  red: '#F0322A',
  pink: '#FF6FB5',
  purple: '#8E4EF0',
  blue: '#1F7BFF',
  cyan: '#3FD4F0',
  green: '#2FC45A',
  cream: '#FFF1D0',
  navy: '#14264D',
} as const;
const names = Object.keys(swatches) as (keyof typeof swatches)[];

interface Props {
  label: string;
  /** Unset where the color is chosen automatically. */
  value: string | undefined;
  onChange: (color: string) => void;
  /** Goes back to the automatic color. */
  onClear?: () => void;
}

/** Ready colors, and a field for a brand's own, which may be pasted with or without its "#". */
export function Swatches({ label, value, onChange, onClear }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const wide = useIsWide();
  const [entry, setEntry] = useState<{ typed: string; over: string | undefined; refused?: boolean }>();
  const typing = entry?.over === value ? entry : undefined;

  function finishTyping() {
    if (!typing?.typed.trim()) return setEntry(undefined);
    const color = hexColor.safeParse(
      `#${typing.typed.normalize('NFKC').trim().replace(/^#/, '').toUpperCase()}`,
    ).data;
    setEntry(color ? undefined : { ...typing, refused: true });
    if (color) onChange(color);
  }

  const choices = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wide && styles.wrapping]}>
      {names.map((name) => {
        const chosen = swatches[name] === value?.toUpperCase();
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`swatch.${name}`)}
            aria-checked={chosen}
            onPress={() => onChange(swatches[name])}
            style={({ pressed }) => [styles.target, chosen && styles.chosen, pressed && styles.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: swatches[name] }]} />
          </Pressable>
        );
      })}
    </View>
  );

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        {onClear && !!value && <Button variant="plain" label={t('field.automatic')} onPress={onClear} />}
        <TextField
          hideLabel
          label={t('field.colorCode', { label })}
          placeholder={t('field.automatic')}
          value={typing?.typed ?? value ?? ''}
          onChangeText={(typed) => setEntry({ typed, over: value })}
          onBlur={finishTyping}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          style={styles.code}
        />
      </View>
      {typing?.refused && (
        <Text role="alert" variant="caption" color="danger">
          {t('field.notAColor')}
        </Text>
      )}
      {wide ? (
        choices
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {choices}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  group: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  label: { flex: 1 },
  code: { width: type.input.fontSize * 6.5, paddingHorizontal: 0, textAlign: 'center' },
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  pressed: { opacity: opacity.pressed },
  swatch: { width: 32, height: 32, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
}));
