import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@components/Badge';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import type { Suggestion } from '@core/api/suggestions.routes';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useApiMutation } from '@features/api/hooks';
import { AdjustControls } from './AdjustControls';
import { BeforeAfter } from './BeforeAfter';
import { useAdjustment } from './useAdjustment';

interface Props {
  card: Suggestion;
  ratio: number;
  /** The summary of the card that overrules this one. */
  overruledBy?: string;
  selected: boolean;
  onPlay: () => void;
  /** The source comments. */
  children: ReactNode;
}

export function SuggestionCard({ card, ratio, overruledBy, selected, onPlay, children }: Props) {
  const { t } = useTranslation(['suggestions', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const [adjusting, setAdjusting] = useState(false);
  const adjustment = useAdjustment(card.id);
  const decisions = {
    approve: useApiMutation('POST /suggestions/:id/approve'),
    reject: useApiMutation('POST /suggestions/:id/reject'),
    undo: useApiMutation('POST /suggestions/:id/reopen'),
  };
  const { id, summary, detail, status, target, preview, patch } = card;
  function stopAdjusting() {
    adjustment.discard();
    setAdjusting(false);
  }
  async function decide(name: keyof typeof decisions) {
    // What is approved must be what the controls show.
    if (name === 'approve' && !(await adjustment.isSaved())) return;
    stopAdjusting();
    decisions[name].mutate({ params: { id } });
  }
  async function toggleAdjusting() {
    if (!adjusting) setAdjusting(true);
    else if (adjustment.error || (await adjustment.isSaved())) stopAdjusting();
  }
  const adjustLabel = adjusting ? t(adjustment.error ? 'common:cancel' : 'common:done') : t('adjust');
  const decision = (name: keyof typeof decisions, variant: 'primary' | 'secondary' | 'plain') => (
    <Button
      label={t(name)}
      accessibilityLabel={`${t(name)}: ${summary}`}
      variant={variant}
      busy={decisions[name].isPending}
      disabled={!online}
      style={variant !== 'plain' && styles.equal}
      onPress={() => void decide(name)}
    />
  );
  const decided = status === 'rejected' || (status === 'approved' && target === 'same');
  const adjustable = !decided && target !== 'gone' && patch.op !== 'remove';

  return (
    <View role="group" aria-label={summary} style={[styles.card, selected && styles.selected]}>
      <View>
        <Text variant="subtitle" color={status === 'rejected' ? 'muted' : 'text'}>
          {summary}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted" tabular>
            {detail}
          </Text>
        )}
      </View>
      {status !== 'rejected' && target !== 'same' && (
        <Banner tone="warning" message={t(`target.${target}`)} />
      )}
      {!!overruledBy && <Banner tone="warning" message={t('conflict.overruled', { winner: overruledBy })} />}
      {preview &&
        (card.audible ? (
          <Button
            label={t('listen')}
            accessibilityLabel={`${t('listen')}: ${summary}`}
            icon="volume-medium-outline"
            variant="secondary"
            style={styles.listen}
            onPress={onPlay}
          />
        ) : (
          <BeforeAfter
            preview={preview}
            ratio={ratio}
            isCut={patch.op === 'cut'}
            label={`${t('play')}: ${summary}`}
            onPress={onPlay}
          />
        ))}
      {adjusting && adjustable && <AdjustControls card={card} adjustment={adjustment} />}
      {children}
      {decided ? (
        <View style={[styles.buttons, styles.apart]}>
          <View>
            {status === 'approved' ? (
              <Badge tone="success" icon="checkmark" label={t('approved')} />
            ) : (
              <Badge label={t('rejected')} />
            )}
          </View>
          {decision('undo', 'plain')}
        </View>
      ) : (
        <View style={styles.buttons}>
          {decision('reject', 'secondary')}
          {adjustable && (
            <Button
              label={adjustLabel}
              accessibilityLabel={`${adjustLabel}: ${summary}`}
              variant="secondary"
              disabled={!online}
              style={styles.equal}
              onPress={() => void toggleAdjusting()}
            />
          )}
          {target !== 'gone' && decision('approve', 'primary')}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.lg, gap: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  selected: { backgroundColor: colors.accentTint },
  listen: { alignSelf: 'flex-start' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between' },
  equal: { flex: 1 },
}));
