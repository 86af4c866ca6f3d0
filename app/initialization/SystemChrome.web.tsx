import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@design/theme';

export function SystemChrome() {
  const { scheme, colors } = useTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
    document.body.style.background = colors.background;
  }, [scheme, colors, language]);
  return null;
}
