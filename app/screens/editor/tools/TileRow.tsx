import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@design/tokens';
import { IconTile } from '../components/IconTile';

/** A tool's actions, side by side. A tile with a longer name gets more of the row. */
export function TileRow({ tiles }: { tiles: (ComponentProps<typeof IconTile> | false)[] }) {
  return (
    <View style={styles.row}>
      {tiles.map((tile) => tile && <IconTile key={tile.icon} {...tile} style={styles.tile} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: size.target },
});
