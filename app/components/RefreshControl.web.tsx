import { useRef, useState, type TouchEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { useTheme } from '@design/theme';

const releaseHeight = 56;

/** react-native-web's own does nothing. As on Android, the scroll view arrives as the child. */
export function RefreshControl({ refreshing, onRefresh, children }: RefreshControlProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startY = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);

  const touches = {
    onTouchStart({ currentTarget, touches: fingers }: TouchEvent) {
      startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? fingers[0]?.clientY : undefined;
    },
    onTouchMove({ touches: fingers }: TouchEvent) {
      if (startY.current === undefined || !fingers[0]) return;
      setPulled(Math.min(releaseHeight, Math.max(0, (fingers[0].clientY - startY.current) / 2)));
    },
    onTouchEnd() {
      if (pulled === releaseHeight) onRefresh?.();
      setPulled(0);
    },
    onTouchCancel: () => setPulled(0),
  };
  const height = refreshing ? releaseHeight : pulled;

  return (
    <View style={{ flex: 1 }} {...(touches as object)}>
      {height > 0 && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.accent}
          style={{ height, opacity: height / releaseHeight }}
        />
      )}
      {children}
    </View>
  );
}
