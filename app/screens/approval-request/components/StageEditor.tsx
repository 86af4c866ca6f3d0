import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import { approvalLimits, stageRules } from '@core/approvals/options';
import {
  blankApprover,
  isBlankApprover,
  type DraftApprover,
  type DraftStage,
} from '@core/approvals/planDraft';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { ApproverFields } from '@features/approvals/ApproverFields';
import { StepMarker } from '@features/approvals/StepMarker';
import { TeamPicker } from '@features/approvals/TeamPicker';
import { StageOptions } from './StageOptions';

interface Props {
  projectId: string;
  stage: DraftStage;
  /** Left out for the only stage of a preset, which needs no heading. */
  number?: number;
  /** The name of the stage before it. */
  after?: string;
  isCustom: boolean;
  autoFocus: boolean;
  errorOf: (field: string) => string | undefined;
  onChange: (stage: DraftStage) => void;
  onMoveUp?: () => void;
  onRemove?: () => void;
  onSubmit?: () => void;
}

export function StageEditor({
  projectId,
  stage,
  number,
  after,
  isCustom,
  autoFocus,
  errorOf,
  onChange,
  onMoveUp,
  onRemove,
  onSubmit,
}: Props) {
  const { t } = useTranslation('approvals');
  const styles = useStyles();
  const { approvers } = stage;
  const [focusedRow, setFocusedRow] = useState(autoFocus ? 0 : undefined);
  const setApprovers = (changed: DraftApprover[]) =>
    onChange({ ...stage, approvers: changed.length > 0 ? changed : [blankApprover] });
  const hasRoom = approvers.length < approvalLimits.approversPerStage;

  return (
    <View role="group" aria-label={stage.name} style={styles.stage}>
      {number !== undefined && (
        <View style={styles.heading}>
          <StepMarker number={number} state="open" />
          {isCustom ? (
            <TextField
              hideLabel
              label={t('request.stageName')}
              placeholder={t('request.stageName')}
              value={stage.name}
              error={errorOf('name')}
              onChangeText={(name) => onChange({ ...stage, name })}
              containerStyle={styles.grow}
            />
          ) : (
            <Text role="heading" aria-level={2} variant="subtitle">
              {stage.name}
            </Text>
          )}
          {isCustom && onMoveUp && (
            <IconButton icon="arrow-up" label={t('request.moveUp', { number })} onPress={onMoveUp} />
          )}
          {isCustom && onRemove && (
            <IconButton
              icon="trash-outline"
              label={t('request.removeStage', { number })}
              onPress={onRemove}
            />
          )}
        </View>
      )}
      {!!after && (
        <Text variant="caption" color="muted">
          {t('request.gate', { stage: after })}
        </Text>
      )}
      {approvers.map((approver, row) => (
        <View key={row} style={styles.person}>
          <View style={styles.grow}>
            <ApproverFields
              approver={approver}
              needsEmail={stage.requiresCode}
              autoFocus={row === focusedRow}
              errorOf={(field) => errorOf(`approvers.${row}.${field}`)}
              onChange={(changed) =>
                setApprovers(approvers.map((other, index) => (index === row ? changed : other)))
              }
              onSubmit={approvers.length === 1 ? onSubmit : undefined}
            />
          </View>
          {(approvers.length > 1 || !!approver.userId) && (
            <IconButton
              icon="close"
              color="muted"
              label={approver.name ? t('person.remove', { name: approver.name }) : t('person.removeRow')}
              onPress={() => setApprovers(approvers.filter((_, index) => index !== row))}
              style={!approver.userId && styles.besideField}
            />
          )}
        </View>
      ))}
      {hasRoom && (
        <View style={styles.adders}>
          <Button
            variant="plain"
            icon="add"
            label={t('request.addApprover')}
            onPress={() => {
              setFocusedRow(approvers.length);
              setApprovers([...approvers, blankApprover]);
            }}
          />
          <TeamPicker
            projectId={projectId}
            taken={approvers}
            onPick={(member) =>
              setApprovers([...approvers.filter((person) => !isBlankApprover(person)), member])
            }
          />
        </View>
      )}
      {approvers.length > 1 && (
        <OptionChips
          label={t('rule.label')}
          options={stageRules.map((value) => ({ value, label: t(`rule.${value}`) }))}
          value={stage.rule}
          onChange={(rule) => onChange({ ...stage, rule })}
        />
      )}
      <StageOptions stage={stage} messageError={errorOf('message')} onChange={onChange} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  stage: { gap: space.sm, paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  person: { flexDirection: 'row', alignItems: 'flex-start' },
  besideField: { marginTop: type.label.lineHeight + space.xs, marginRight: -space.md },
  adders: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.md },
}));
