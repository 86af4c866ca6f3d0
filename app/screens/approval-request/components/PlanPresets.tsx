import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Button } from '@components/Button';
import { OptionChips } from '@components/OptionChips';
import { draftOfStage } from '@core/approvals/planDraft';
import { useApi } from '@features/api/hooks';
import { presetNames, type usePresets } from '../hooks/usePresets';

export function PlanPresets({
  projectId,
  presets,
}: {
  projectId: string;
  presets: ReturnType<typeof usePresets>;
}) {
  const { t } = useTranslation('approvals');
  const [isChoosing, setChoosing] = useState(false);
  const { data } = useApi('GET /projects/:id/approval-plan/sources', { params: { id: projectId } });
  // Projects often share a title, and the list tells its rows apart by their labels.
  const earlier = (data?.earlierPlans ?? []).filter(
    (plan, index, all) => all.findIndex(({ projectTitle }) => projectTitle === plan.projectTitle) === index,
  );
  return (
    <View>
      <OptionChips
        label={t('request.who')}
        options={presetNames.map((value) => ({ value, label: t(`request.${value}`) }))}
        value={presets.current}
        onChange={presets.choose}
      />
      {earlier.length > 0 && (
        <Button
          variant="plain"
          icon="copy-outline"
          label={t('request.earlier')}
          onPress={() => setChoosing(true)}
          style={styles.earlier}
        />
      )}
      <ActionList
        visible={isChoosing}
        title={t('request.earlier')}
        onClose={() => setChoosing(false)}
        actions={earlier.map(({ projectTitle, stages }) => ({
          label: projectTitle,
          hint: stages
            .map(({ name, approvers }) => `${name}: ${approvers.map((person) => person.name).join(', ')}`)
            .join(' → '),
          onPress: () => presets.load(stages.map(draftOfStage)),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ earlier: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
