import { create } from 'zustand';
import type { Language } from '@core/languages';
import { readStored, writeStored } from '@data/deviceStorage';
import { deviceLanguage, i18n } from '@i18n/i18n';

export const textScales = [0.875, 1, 1.125, 1.25] as const;

interface Settings {
  theme: 'system' | 'light' | 'dark';
  textScale: (typeof textScales)[number];
  language: Language | 'system';
}

export const useSettings = create<Settings>(() => ({ theme: 'system', textScale: 1, language: 'system' }));

useSettings.subscribe(({ language }) =>
  i18n.changeLanguage(language === 'system' ? deviceLanguage() : language),
);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  void writeStored('settings', useSettings.getState());
}

export async function restoreSettings(): Promise<void> {
  useSettings.setState((await readStored<Settings>('settings')) ?? {});
}
