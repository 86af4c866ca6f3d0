import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/Badge';
import { IconButton } from '@components/IconButton';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import { Thumbnail } from '@components/Thumbnail';
import type { Version } from '@core/api/projects.routes';
import { space } from '@design/tokens';
import { ApprovalBadge } from '@features/approvals/ApprovalBadge';
import { formatMoment } from '@utils/dates';

interface Props {
  version: Version;
  current: boolean;
  selected: boolean;
  onPress: () => void;
  onActions: () => void;
}

export function VersionRow({ version, current, selected, onPress, onActions }: Props) {
  const { t } = useTranslation(['versions', 'common']);
  const { number, note, source, authorName, createdAt } = version;
  return (
    <Row
      title={t('common:version', { number })}
      leading={<Thumbnail url={version.thumbnailUrl} />}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('actionsFor', { number })}
          onPress={onActions}
        />
      }
      selected={selected}
      onPress={onPress}
      onLongPress={onActions}
    >
      {!!note && <Text numberOfLines={3}>{note}</Text>}
      <Text variant="caption" color="muted">
        {[authorName ?? t('formerMember'), formatMoment(createdAt)].join(' · ')}
      </Text>
      <View style={styles.badges}>
        {current && <Badge tone="info" label={t('current')} />}
        <Badge label={t(number === 1 ? 'original' : `source.${source}`)} />
        <ApprovalBadge projectId={version.projectId} versionId={version.id} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: 2 },
});
