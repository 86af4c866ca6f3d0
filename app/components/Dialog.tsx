import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles } from '@design/theme';
import { radius, raisedShadow, size, space } from '@design/tokens';
import { Button } from './Button';
import { Text } from './Text';
import { useDialogTurn } from './useDialogTurn';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, which share one row equally. The main one goes last. */
  buttons?: ReactNode[];
  /** Puts Cancel before them. */
  cancellable?: boolean;
  /** Escape, Android's Back, or a tap outside. */
  onClose: () => void;
  /** Ignores taps outside, which would lose typed text. */
  keepOpen?: boolean;
  /** It opens by itself, and so waits until no other dialog is showing. */
  waits?: boolean;
  onDismiss?: () => void;
}

// On the web, a dialog that fades takes the keyboard late, and keeps it from whatever comes next.
const animation = Platform.OS === 'web' ? 'none' : 'fade';

export function Dialog({
  visible,
  title,
  message,
  children,
  buttons = [],
  cancellable,
  onClose,
  keepOpen,
  waits,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showing = useDialogTurn(visible, waits);
  const cancel = cancellable && (
    <Button key="cancel" variant="secondary" label={t('cancel')} onPress={onClose} />
  );
  return (
    <Modal
      transparent
      animationType={animation}
      visible={showing}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !keepOpen}
          onResponderRelease={onClose}
        />
        {/* It takes the focus itself, or a browser would raise the keyboard for the first field, wanted or not. */}
        <View tabIndex={-1} style={styles.dialog}>
          <Text
            role="heading"
            aria-level={2}
            variant="subtitle"
            center
            numberOfLines={3}
            style={styles.inset}
          >
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {!!message && <Text center>{message}</Text>}
            {children}
          </ScrollView>
          <View style={[styles.buttons, styles.inset]}>
            {Children.map(
              [cancel, ...buttons],
              (button) => button && <View style={styles.button}>{button}</View>,
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overlay },
  dialog: {
    width: '90%',
    maxWidth: size.dialog,
    maxHeight: '85%',
    gap: space.sm,
    paddingVertical: space.xl,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: raisedShadow,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inset: { paddingHorizontal: space.xl },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, flexBasis: 120 },
}));
