import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { themedStyles } from '@design/theme';
import { radius, raisedShadow, size, space } from '@design/tokens';
import { Text } from './Text';

interface Options {
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** For news that nobody asked for: it follows the answer to an action, and never replaces it. */
  waits?: boolean;
}

type Toast = Options & { message: string };

const useToast = create<{ toast?: Toast; next?: Toast }>(() => ({}));
const hide = () => useToast.setState(({ next }) => ({ toast: next, next: undefined }));

export function showToast(message: string, options?: Options): void {
  const toast = { message, ...options };
  useToast.setState((now) => (toast.waits && now.toast && !now.toast.waits ? { next: toast } : { toast }));
}

export function ToastHost() {
  const styles = useStyles();
  const { toast } = useToast();
  const { width, height } = useWindowDimensions();
  const isLow = height < 500 && width > height;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingMs = Math.max(
      toast.action || toast.tone === 'error' ? 6000 : 3000,
      toast.message.length * 70,
    );
    const timer = setTimeout(hide, readingMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      style={[
        styles.host,
        isLow && styles.overStage,
        Keyboard.isVisible() && { marginBottom: Keyboard.metrics()?.height },
      ]}
    >
      {toast && (
        <View style={[styles.toast, toast.tone === 'error' && styles.error, !toast.action && styles.inert]}>
          <Text variant="label" color="onFill" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Pressable
              role="button"
              style={styles.action}
              onPress={() => {
                hide();
                toast.action?.onPress();
              }}
            >
              <Text variant="label" color="onFill" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 120,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // On a phone that lies on its side, the controls take the right half.
  overStage: { right: '55%', bottom: space.lg },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    borderRadius: radius.dialog + space.md,
    backgroundColor: colors.accentFill,
    boxShadow: raisedShadow,
  },
  error: { backgroundColor: colors.dangerFill },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: size.dialog, paddingVertical: space.md },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
