import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirm } from '@components/confirm';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { space } from '@design/tokens';
import type { ReplyDraft } from './composerStore';

export function ReplyRow({ reply, onChange }: { reply: ReplyDraft; onChange: (reply?: ReplyDraft) => void }) {
  const { t } = useTranslation('review');

  async function cancel() {
    const question = { title: t('write.discardTitle'), confirmLabel: t('write.discard'), destructive: true };
    if (!reply.text.trim() || (await confirm(question))) onChange(undefined);
  }

  return (
    <View style={styles.reply}>
      <View style={styles.row}>
        <Icon name="return-down-forward-outline" size={17} color="muted" />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.quote}>
          {t('write.replyingTo', { name: reply.toName, quote: reply.quote })}
        </Text>
        <IconButton icon="close" color="muted" label={t('write.cancelReply')} onPress={cancel} />
      </View>
      {reply.teamOnly !== undefined && (
        <ToggleRow
          label={t('write.teamOnly', { name: reply.toName })}
          value={reply.teamOnly}
          onChange={(teamOnly) => onChange({ ...reply, teamOnly })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { paddingLeft: space.lg, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.sm },
  quote: { flex: 1 },
});
