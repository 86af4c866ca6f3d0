import { useTranslation } from 'react-i18next';
import { OptionChips } from '@components/OptionChips';
import { TextField } from '@components/TextField';
import { ToggleRow } from '@components/ToggleRow';
import { limits } from '@core/limits';
import { reviewLimits } from '@core/review/reviewLimits';
import type { Expiry, useLinkForm } from '../useLinkForm';

const usualDays = [7, 30];

export function LinkFields({
  form: { link, values, faults, set },
}: {
  form: ReturnType<typeof useLinkForm>;
}) {
  const { t } = useTranslation('share');
  const max = limits.linkExpiryDays;
  const expiries: { value: Expiry; label: string }[] = [
    ...(link?.expiresAt && link.state === 'active'
      ? [{ value: 'unchanged' as const, label: t('form.unchanged') }]
      : []),
    { value: 'never', label: t('form.never') },
    ...usualDays.map((count) => ({ value: count, label: t('form.days', { count }) })),
    { value: 'other', label: t('form.other') },
  ];

  return (
    <>
      <TextField
        label={t('form.label')}
        hint={t('form.labelHint')}
        value={values.label}
        maxLength={reviewLimits.labelLength}
        onChangeText={(label) => set({ label })}
      />
      <OptionChips
        label={t('form.expiry')}
        options={expiries}
        value={values.expiry}
        onChange={(expiry) => set({ expiry })}
      />
      {values.expiry === 'other' && (
        <TextField
          autoFocus
          label={t('form.daysField', { max })}
          error={faults.includes('expiresInDays') ? t('form.daysWrong', { max }) : undefined}
          value={values.days}
          inputMode="numeric"
          onChangeText={(days) => set({ days })}
        />
      )}
      <ToggleRow
        label={t('form.usePasscode')}
        value={values.hasPasscode}
        onChange={(hasPasscode) => set({ hasPasscode })}
      />
      {values.hasPasscode && (
        <TextField
          label={t(link?.hasPasscode ? 'form.newPasscode' : 'form.passcode')}
          hint={t(link?.hasPasscode ? 'form.newPasscodeHint' : 'form.passcodeHint')}
          error={
            faults.includes('passcode') ? t('form.passcodeShort', reviewLimits.passcodeLength) : undefined
          }
          value={values.passcode}
          maxLength={reviewLimits.passcodeLength.max}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={(passcode) => set({ passcode })}
        />
      )}
      <ToggleRow
        label={t('form.download')}
        value={values.allowDownload}
        onChange={(allowDownload) => set({ allowDownload })}
      />
    </>
  );
}
