import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Text } from '@components/Text';
import { space } from '@design/tokens';

const shortcuts = [
  ['play', 'Space'],
  ['shuttle', 'J  K  L'],
  ['frame', '←  →'],
  ['second', 'Shift ←  →'],
  ['cuts', '↑  ↓'],
  ['split', 'S'],
  ['text', 'T'],
  ['delete', 'Delete'],
  ['duplicate', 'Ctrl/⌘ D'],
  ['undo', 'Ctrl/⌘ Z'],
  ['redo', 'Ctrl/⌘ Shift Z'],
  ['save', 'Ctrl/⌘ S'],
  ['zoom', '+  −  0'],
] as const;

export function ShortcutsDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Dialog
      visible={visible}
      title={t('keys.title')}
      onClose={onClose}
      buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={onClose} />]}
    >
      <View style={styles.list}>
        {shortcuts.map(([name, keys]) => (
          <View key={name} style={styles.row}>
            <Text style={styles.name}>{t(`keys.${name}`)}</Text>
            <Text variant="label">{keys}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('keys.wheel')}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.lg },
  name: { flex: 1 },
});
