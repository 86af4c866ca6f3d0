import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '@components/Slider';
import { Swatches } from '@components/Swatches';
import { TextField } from '@components/TextField';
import type { Suggestion } from '@core/api/suggestions.routes';
import { limits } from '@core/limits';
import type { Patch } from '@core/suggestions/patch.schema';
import { errorMessage } from '@features/api/ApiError';
import { Banner } from '@components/Banner';
import type { useAdjustment } from './useAdjustment';

type Values = Partial<Record<string, unknown>>;

const share = { min: 0, max: 1, step: 0.01, scale: 100, unit: '%' };

function slidersFor({ patch, durationMs, maxVolume }: Suggestion) {
  const time = { min: 0, max: durationMs, step: 100, scale: 0.001, unit: 's' };
  const signed = { ...share, min: -1 };
  return {
    x: share,
    y: share,
    sizePt: { ...limits.textSizePt, step: 1, unit: 'pt' },
    startMs: time,
    endMs: time,
    ...(patch.op === 'set' && { volume: { ...share, max: maxVolume } }),
    brightness: signed,
    contrast: signed,
    saturation: signed,
  };
}

const valuesOf = ({ field, value }: Patch): Values =>
  typeof value === 'object' ? { ...value } : { [field]: value };

interface Props {
  card: Suggestion;
  adjustment: ReturnType<typeof useAdjustment>;
}

/** A control for each value of a card. Each change is saved as it ends, and the "after" frame follows. */
export function AdjustControls({ card, adjustment }: Props) {
  const { t } = useTranslation('suggestions');
  const { patch } = card;
  const [values, setValues] = useState(valuesOf(patch));
  const { error } = adjustment;

  const change = (field: string) => (value: unknown) => setValues({ ...values, [field]: value });
  const save = (field: string) => (value: unknown) => {
    change(field)(value);
    adjustment.save(typeof patch.value === 'object' ? { ...values, [field]: value } : value);
  };
  const wordsField = 'content' in values ? 'content' : 'text';
  const words = values[wordsField];
  const sliders = slidersFor(card);

  return (
    <>
      {typeof words === 'string' && (
        <TextField
          label={t('field.words')}
          value={words}
          multiline
          onChangeText={change(wordsField)}
          onBlur={() => (error || words !== valuesOf(patch)[wordsField]) && save(wordsField)(words)}
        />
      )}
      {(Object.keys(sliders) as (keyof typeof sliders)[]).map((field) => {
        const [value, range] = [values[field], sliders[field]];
        return (
          typeof value === 'number' &&
          range && (
            <Slider
              key={field}
              {...range}
              label={t(`field.${field}`)}
              value={value}
              onChange={change(field)}
              onCommit={save(field)}
            />
          )
        );
      })}
      {typeof values.color === 'string' && (
        <Swatches label={t('field.color')} value={values.color} onChange={save('color')} />
      )}
      {error && <Banner tone="danger" message={errorMessage(error)} />}
    </>
  );
}
