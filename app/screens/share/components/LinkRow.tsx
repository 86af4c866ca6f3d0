import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share, View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Badge } from '@components/Badge';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { Dialog } from '@components/Dialog';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import type { Project } from '@core/api/projects.routes';
import type { ShareLink } from '@core/review/link.schema';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { useApiMutation } from '@features/api/hooks';
import { lagsBehind, useSendVersion } from '@features/sharing/useSendVersion';
import { formatMoment } from '@utils/dates';
import { LinkSettingsDialog } from './LinkSettingsDialog';
import { QrCode } from './QrCode';
import { Visitors } from './Visitors';

const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;

export function LinkRow({ link, project }: { link: ShareLink; project: Project }) {
  const { t } = useTranslation(['share', 'common']);
  const styles = useStyles();
  const [open, setOpen] = useState<'menu' | 'settings' | 'qr'>();
  const close = () => setOpen(undefined);
  const revoke = useApiMutation('DELETE /share-links/:id');
  const { currentVersionId, currentVersionNumber: number, title } = project;
  const send = useSendVersion(currentVersionId, number);
  const { url, state } = link;
  const label = link.label || t('link.unnamed');
  const active = state === 'active';

  async function copy() {
    const copied = await setStringAsync(url).catch(() => false);
    showToast(t(copied ? 'link.copied' : 'link.copyFailed'), { tone: copied ? 'info' : 'error' });
  }
  // Android shares only `message`. Browsers report a closed sheet as an error.
  const share = () =>
    Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url }).catch(() => undefined);

  async function askToRevoke() {
    const question = {
      title: t('link.revokeTitle'),
      message: t('link.revokeHint'),
      confirmLabel: t('link.revoke'),
      destructive: true,
    };
    if (await confirm(question)) revoke.mutate({ params: { id: link.id } });
  }

  return (
    <View testID="share-link" style={styles.link}>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Text role="heading" aria-level={3} variant="subtitle" color={active ? 'text' : 'muted'}>
            {label}
          </Text>
          <View style={styles.facts}>
            <Text variant="caption" color="muted">
              {`${t('common:version', { number: link.versionNumber })} · ${t('link.comments', { count: link.commentCount })}`}
            </Text>
            {state !== 'active' && (
              <Badge tone={state === 'revoked' ? 'danger' : 'warning'} label={t(`link.${state}`)} />
            )}
            {active && link.expiresAt && (
              <Badge icon="time-outline" label={t('link.expires', { when: formatMoment(link.expiresAt) })} />
            )}
            {active && link.hasPasscode && <Badge icon="lock-closed-outline" label={t('link.passcode')} />}
            {active && link.allowDownload && <Badge icon="download-outline" label={t('link.downloads')} />}
          </View>
        </View>
        {state === 'expired' && (
          <Button variant="plain" label={t('link.extend')} onPress={() => setOpen('settings')} />
        )}
        {state !== 'revoked' && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('link.more', { label })}
            onPress={() => setOpen('menu')}
            style={styles.more}
          />
        )}
      </View>
      {active && (
        <>
          <Text selectable variant="caption" color="muted" style={styles.address}>
            {url}
          </Text>
          <View style={styles.actions}>
            <Button icon="copy-outline" label={t('link.copy')} onPress={copy} style={styles.fill} />
            {hasShareSheet && (
              <Button
                variant="secondary"
                icon="share-outline"
                label={t('link.share')}
                onPress={share}
                style={styles.fill}
              />
            )}
            <IconButton
              icon="qr-code-outline"
              label={t('link.qr')}
              onPress={() => setOpen('qr')}
              style={styles.qr}
            />
          </View>
        </>
      )}
      {lagsBehind(link, number) && (
        <Banner
          message={t('send.behind', { number: link.versionNumber })}
          action={{
            label: t('send.action', { number }),
            onPress: () => send.isPending || send.mutate([link]),
          }}
        />
      )}
      {(active || link.visitors.length > 0) && <Visitors visitors={link.visitors} />}

      <ActionList
        visible={open === 'menu'}
        title={label}
        onClose={close}
        actions={[
          {
            label: t('link.settings'),
            hint: t('link.settingsHint'),
            icon: 'options-outline',
            onPress: () => setOpen('settings'),
          },
          active && { label: t('link.open'), icon: 'open-outline', onPress: () => void Linking.openURL(url) },
          { label: t('link.revoke'), icon: 'unlink-outline', destructive: true, onPress: askToRevoke },
        ]}
      />
      {open === 'settings' && <LinkSettingsDialog link={link} onClose={close} />}
      {open === 'qr' && (
        <Dialog
          visible
          title={label}
          message={t('link.qrHint')}
          onClose={close}
          buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={close} />]}
        >
          <QrCode text={url} label={t('link.qr')} />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  link: { gap: space.md, padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  more: { marginRight: -space.sm },
  address: { padding: space.md, borderWidth: 1, borderColor: colors.divider, borderRadius: radius.base },
  actions: { maxWidth: size.dialog, flexDirection: 'row', gap: space.sm },
  qr: { borderRadius: radius.base, backgroundColor: colors.surface },
}));
