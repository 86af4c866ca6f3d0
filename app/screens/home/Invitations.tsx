import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useApiList, useApiMutation } from '@features/api/hooks';

/** One at a time, the newest first, so that many cannot push the projects off the screen. */
export function Invitations() {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const online = useOnline();
  const [invitation, ...more] = useApiList('GET /account/invitations').data ?? [];
  const accept = useApiMutation('POST /account/invitations/:id/accept');
  const decline = useApiMutation('DELETE /account/invitations/:id');
  if (!invitation) return null;

  const { id, title, ownerName, ownerEmail } = invitation;
  return (
    <View role="status" style={styles.strip}>
      <View style={styles.words}>
        <Text variant="label">{t('received.title', { name: ownerName, title })}</Text>
        <Text variant="caption" color="muted">
          {more.length > 0 ? t('received.fromAndMore', { email: ownerEmail, more: more.length }) : ownerEmail}
        </Text>
      </View>
      <View style={styles.answers}>
        <Button
          variant="plain"
          label={t('received.decline')}
          accessibilityLabel={t('received.declineProject', { title })}
          disabled={!online || accept.isPending}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params: { id } })}
        />
        <Button
          label={t('received.join')}
          accessibilityLabel={t('received.joinProject', { title })}
          disabled={!online || decline.isPending}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id } })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2 },
  answers: { flexDirection: 'row', gap: space.sm },
}));
