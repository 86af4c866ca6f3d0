import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/Badge';
import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { ShareLink } from '@core/review/link.schema';
import { space } from '@design/tokens';
import { timeAgo } from '@utils/dates';

const shownAtFirst = 5;

/** Who opened a link, how far they watched, and how much they wrote. */
export function Visitors({ visitors }: Pick<ShareLink, 'visitors'>) {
  const { t } = useTranslation('share');
  const [all, setAll] = useState(false);
  if (visitors.length === 0)
    return (
      <Text variant="caption" color="muted">
        {t('visitors.none')}
      </Text>
    );

  const shown = all ? visitors : visitors.slice(0, shownAtFirst);
  return (
    <>
      {shown.map(
        ({ id, name, watched, versionNumber: number, commentCount: count, finished, lastSeenAt }) => {
          const percent = Math.round(watched * 100);
          const facts = [
            number &&
              (percent > 0 ? t('visitors.watched', { percent, number }) : t('visitors.opened', { number })),
            count > 0 && t('link.comments', { count }),
            timeAgo(lastSeenAt),
          ];
          return (
            <View key={id} style={styles.visitor}>
              <Icon name="person-circle-outline" size={28} color="muted" />
              <View style={styles.words}>
                <Text>{name}</Text>
                <Text variant="caption" color="muted">
                  {facts.filter(Boolean).join(' · ')}
                </Text>
              </View>
              <View>
                {finished && <Badge tone="success" icon="checkmark" label={t('visitors.finished')} />}
              </View>
            </View>
          );
        },
      )}
      {shown.length < visitors.length && (
        <Button
          variant="plain"
          label={t('visitors.showAll', { total: visitors.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visitor: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
