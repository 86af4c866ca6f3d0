import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@components/IconButton';
import { drawingTools } from '@core/review/strokes';
import { themedStyles } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { penColors, type Pen } from './pen';

interface Props {
  pen: Pen;
  onChange: (pen: Pen) => void;
  /** Left out while there is nothing to undo. */
  onUndo?: () => void;
}

const toolIcons = { pen: 'pencil-outline', arrow: 'arrow-forward-outline', box: 'square-outline' } as const;
const colorNames = Object.keys(penColors) as (keyof typeof penColors)[];

export function DrawingTools({ pen, onChange, onUndo }: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <View style={styles.tools}>
      <View style={styles.group}>
        {drawingTools.map((tool) => (
          <IconButton
            key={tool}
            icon={toolIcons[tool]}
            label={t(`draw.${tool}`)}
            selected={pen.tool === tool}
            onPress={() => onChange({ ...pen, tool })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('draw.color')} style={styles.group}>
        {colorNames.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`draw.${name}`)}
            aria-checked={pen.color === penColors[name]}
            onPress={() => onChange({ ...pen, color: penColors[name] })}
            style={({ pressed }) => [styles.target, pressed && { opacity: opacity.pressed }]}
          >
            <View style={[styles.ring, pen.color === penColors[name] && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: penColors[name] }]} />
            </View>
          </Pressable>
        ))}
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={t('draw.undo')}
        disabled={!onUndo}
        onPress={() => onUndo?.()}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  group: { flexDirection: 'row' },
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
  swatch: { width: 24, height: 24, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
}));
