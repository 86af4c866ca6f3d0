import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@design/theme';
import { size, space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { OfflineBanner } from './Banner';
import { Header, type HeaderProps } from './Header';

interface Props extends Partial<HeaderProps> {
  children: ReactNode;
  /** Off for a screen that scrolls by itself (a list) or not at all (a stage). */
  scroll?: boolean;
  /** Page padding, and a gap between children. Follows `scroll` unless given. */
  padded?: boolean;
  /** Uses the whole width, where the default is a centred column. */
  fullWidth?: boolean;
  /** Shown on the right from 900 wide, and not at all on a phone. */
  side?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** The offline banner's words, or false for no banner. */
  offlineMessage?: string | false;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
}

/** The frame of every screen. It draws a header when given a `title`. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  children,
  scroll = true,
  padded = scroll,
  fullWidth,
  side,
  footer,
  offlineMessage,
  inTabs,
}: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  const column = !fullWidth && styles.column;
  const content = [column, padded && styles.padded];
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: inTabs ? 0 : bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Header title={title} subtitle={subtitle} onBack={onBack} actions={actions} />
        )}
        {offlineMessage !== false && <OfflineBanner message={offlineMessage} />}
        <View style={styles.panes}>
          <View style={styles.fill}>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.grow, content]}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, content]}>{children}</View>
            )}
            {!!footer && (
              <View style={styles.footerRule}>
                <View style={[styles.footer, column]}>{footer}</View>
              </View>
            )}
          </View>
          {wide && !!side && <View style={styles.side}>{side}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  padded: { padding: space.lg, gap: space.lg },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  side: { width: size.sidePanel, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
