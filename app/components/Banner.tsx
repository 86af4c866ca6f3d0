import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@data/connectivity';
import { useTheme } from '@design/theme';
import { radius, space } from '@design/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onClose?: () => void;
  /** Square, to run from edge to edge under a header. */
  strip?: boolean;
}

export function Banner({ message, tone = 'info', icon, action, onClose, strip }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        !strip && styles.rounded,
        (!!action || !!onClose) && styles.withButton,
        { backgroundColor: colors[ground] },
      ]}
    >
      {icon && <Icon name={icon} size={19} color={ink} />}
      <Text style={styles.message}>{message}</Text>
      {action && <Button variant="plain" {...action} />}
      {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
    </View>
  );
}

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner strip tone="warning" icon="cloud-offline-outline" message={message ?? t('offline')} />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  rounded: { borderRadius: radius.base },
  withButton: { paddingRight: space.xs },
  message: { flex: 1, minWidth: 0, paddingVertical: space.md },
});
