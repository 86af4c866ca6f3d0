import { useTranslation } from 'react-i18next';
import { OptionChips } from '@components/OptionChips';
import { SectionHeader } from '@components/SectionHeader';
import { languages, type Language } from '@core/languages';
import { useApiMutation } from '@features/api/hooks';
import { changeSettings, textScales, useSettings } from '@features/settings/settings';
import { deviceLanguage } from '@i18n/i18n';

const themes = ['system', 'light', 'dark'] as const;
const scaleNames = { 0.875: 'small', 1: 'medium', 1.125: 'large', 1.25: 'largest' } as const;

export function AppearanceSection() {
  const { t } = useTranslation('account');
  const { theme, textScale, language } = useSettings();
  // If this fails, mail keeps its language until the next sign-in.
  const setMailLanguage = useApiMutation('PATCH /account', { silent: true });

  function chooseLanguage(chosen: Language | 'system') {
    changeSettings({ language: chosen });
    setMailLanguage.mutate({ body: { language: chosen === 'system' ? deviceLanguage() : chosen } });
  }

  return (
    <>
      <SectionHeader title={t('appearance')} />
      <OptionChips
        label={t('theme')}
        options={themes.map((value) => ({ value, label: t(`choices.${value}`) }))}
        value={theme}
        onChange={(chosen) => changeSettings({ theme: chosen })}
      />
      <OptionChips
        label={t('textSize')}
        options={textScales.map((value) => ({ value, label: t(`choices.${scaleNames[value]}`) }))}
        value={textScale}
        onChange={(chosen) => changeSettings({ textScale: chosen })}
      />
      <OptionChips
        label={t('language')}
        options={(['system', ...languages] as const).map((value) => ({
          value,
          label: t(`choices.${value}`),
        }))}
        value={language}
        onChange={chooseLanguage}
      />
    </>
  );
}
