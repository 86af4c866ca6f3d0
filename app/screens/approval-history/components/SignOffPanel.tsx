import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import { space } from '@design/tokens';
import { useApi } from '@features/api/hooks';
import { deviceTimeZone } from '@features/approvals/timeZone';
import { useProjectApproval } from '@features/approvals/useProjectApproval';

export function SignOffPanel({ projectId, versionId }: { projectId: string; versionId?: string }) {
  const { t } = useTranslation(['approvals', 'common']);
  const versions = useProjectApproval(projectId).data?.versions ?? [];
  const [chosenId, setChosenId] = useState(versionId);
  const [withNotes, setWithNotes] = useState(false);
  const id = chosenId ?? (versions.find(({ status }) => status === 'approved') ?? versions[0])?.id;
  // Fetched ahead, since browsers open an address only during a tap.
  const { data, error, refetch } = useApi(
    'GET /versions/:id/sign-off',
    { params: { id: id ?? '' }, query: { timeZone: deviceTimeZone(), copy: withNotes ? 'team' : 'outside' } },
    { enabled: !!id },
  );
  if (!id) return null;

  const opens = (url: string | undefined) => ({
    disabled: !url,
    onPress: () => url && void Linking.openURL(url),
    style: styles.button,
  });
  return (
    <View style={styles.panel}>
      <View>
        <Text role="heading" aria-level={2} variant="subtitle">
          {t('history.signOff')}
        </Text>
        <Text variant="caption" color="muted">
          {t('history.signOffHint')}
        </Text>
      </View>
      <OptionChips
        scroll
        hideLabel
        label={t('history.version')}
        options={versions.map((version) => ({
          value: version.id,
          label: `${t('common:versionShort', { number: version.number })} · ${t(`badge.${version.status}`)}`,
        }))}
        value={id}
        onChange={setChosenId}
      />
      <ToggleRow
        label={t('history.withNotes')}
        hint={t('history.withNotesHint')}
        value={withNotes}
        onChange={setWithNotes}
      />
      {error && !data && (
        <Banner
          tone="danger"
          message={error.message}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('history.page')}
          {...opens(data?.pageUrl)}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('history.csv')}
          {...opens(data?.csvUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.lg },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1 },
});
