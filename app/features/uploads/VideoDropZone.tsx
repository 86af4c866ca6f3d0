import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { EmptyState } from '@components/EmptyState';
import { limits } from '@core/limits';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';

/** The place that asks for a video. `children` are its buttons; dropping is heard by `useDroppedFile`. */
export function VideoDropZone({ hovering, children }: { hovering: boolean; children: ReactNode }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const canDrop = useIsWide() && Platform.OS === 'web';
  return (
    <View style={[styles.zone, hovering && styles.hovering]}>
      <EmptyState
        icon="cloud-upload-outline"
        title={t(canDrop ? 'create.drop' : 'create.prompt')}
        message={t('create.limits', {
          gigabytes: limits.uploadBytes / 1024 ** 3,
          minutes: limits.videoMs / 60_000,
        })}
      >
        {children}
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  zone: {
    minHeight: 280,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.base,
  },
  hovering: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
