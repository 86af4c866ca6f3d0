import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '@design/theme';

export function SystemChrome() {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
