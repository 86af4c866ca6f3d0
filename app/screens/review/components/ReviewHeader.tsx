import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import type { Review, SentVersion } from '@core/review/link.schema';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { timeAgo } from '@utils/dates';

interface Props {
  review: Review;
  version: SentVersion;
  onShowVersion: (versionId: string) => void;
  onBack?: () => void;
  children: ReactNode;
}

/** The title over the version, which opens the list of versions when there are several. */
export function ReviewHeader({
  review: { title, versions },
  version,
  onShowVersion,
  onBack,
  children,
}: Props) {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const several = versions.length > 1;
  const { number } = version;

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common:back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <Text role="heading" variant="subtitle" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.version}>
          <Text variant="caption" color={several ? 'accent' : 'muted'}>
            {t('common:version', { number })}
          </Text>
          {several && <Icon name="chevron-down" size={14} color="accent" />}
        </View>
        {several && (
          <Pressable
            role="button"
            aria-label={t('versions.choose', { number })}
            onPress={() => setChoosing(true)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          />
        )}
      </View>
      {children}
      <ActionList
        visible={choosing}
        title={t('versions.title')}
        onClose={() => setChoosing(false)}
        actions={versions.map((sent, index) => ({
          label: t('common:version', { number: sent.number }),
          hint: t(index === 0 ? 'versions.newest' : 'versions.sent', { when: timeAgo(sent.sentAt) }),
          icon: sent.id === version.id ? 'radio-button-on' : 'radio-button-off',
          onPress: () => onShowVersion(sent.id),
        }))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  indented: { paddingLeft: space.lg - space.xs },
  version: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  target: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '100%', maxWidth: 240 },
  pressed: { backgroundColor: colors.background, opacity: 1 - opacity.pressed },
}));
