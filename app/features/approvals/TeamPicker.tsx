import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import type { DraftApprover } from '@core/approvals/planDraft';
import { useApi } from '@features/api/hooks';
import { useTranslation } from 'react-i18next';

interface Props {
  projectId: string;
  /** Those who are already in the stage. */
  taken: { userId: string | null }[];
  onPick: (member: DraftApprover) => void;
}

/** A button for each team member. Someone who works alone is offered nobody. */
export function TeamPicker({ projectId, taken, onPick }: Props) {
  const { t } = useTranslation('approvals');
  const members =
    useApi('GET /projects/:id/approval-plan/sources', { params: { id: projectId } }).data?.members ?? [];
  if (members.length < 2) return null;
  return (
    <View role="group" aria-label={t('person.fromTeam')} style={styles.members}>
      {members
        .filter(({ userId }) => !taken.some((person) => person.userId === userId))
        .map((member) => (
          <Button
            key={member.userId}
            variant="plain"
            icon="person-circle-outline"
            label={member.name}
            onPress={() => onPick(member)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ members: { flexDirection: 'row', flexWrap: 'wrap' } });
