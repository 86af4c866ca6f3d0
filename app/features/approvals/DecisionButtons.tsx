import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import type { Decision } from '@core/approvals/options';
import { space } from '@design/tokens';

export function DecisionButtons({
  onChoose,
  compact,
}: {
  onChoose: (decision: Decision) => void;
  compact?: boolean;
}) {
  const { t } = useTranslation('decision');
  const style = !compact && styles.half;
  return (
    <View style={styles.pair}>
      <Button
        variant="secondary"
        label={t('request_changes')}
        onPress={() => onChoose('request_changes')}
        style={style}
      />
      <Button
        variant="success"
        icon="checkmark"
        label={t('approve')}
        onPress={() => onChoose('approve')}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
