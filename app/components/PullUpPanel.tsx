import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  actions?: ReactNode;
  /** Adds a close button; dragging the panel right down closes it too. */
  onClose?: () => void;
  /** Followed until the panel is dragged, since it may be known only after a layout. */
  initialHeight?: number;
  /** Off for content that is a list of its own. */
  scroll?: boolean;
  /** Takes all the height that there is, where the stage stands beside it. */
  fills?: boolean;
}

const minHeight = 150;
const closingHeight = 90;
const largestShare = 0.6;

/** Takes its place in the layout, so the stage above it shrinks and stays in view. */
export function PullUpPanel({
  title,
  children,
  actions,
  onClose,
  initialHeight = 280,
  scroll = true,
  fills,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = Math.max(minHeight, useWindowDimensions().height * largestShare);
  const [wanted, setWanted] = useState<number>();
  const height = Math.min(maxHeight, Math.max(minHeight, wanted ?? initialHeight));
  const bottomEdge = useRef(0);
  const draggedHeight = (event: GestureResponderEvent) => bottomEdge.current - event.nativeEvent.pageY;

  return (
    <View style={[styles.panel, fills ? styles.fill : { height }]}>
      <View style={styles.header}>
        <View
          accessible
          accessibilityLabel={Platform.OS === 'web' ? undefined : `${title}, ${t('resizePanel')}`}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setWanted(height < maxHeight ? maxHeight : initialHeight)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => {
            bottomEdge.current = event.nativeEvent.pageY + height;
          }}
          onResponderMove={(event) => setWanted(draggedHeight(event))}
          onResponderRelease={(event) => draggedHeight(event) < closingHeight && onClose?.()}
          style={styles.handle}
          {...{ dataSet: { drag: true } }}
        >
          <Text role="heading" aria-level={2} variant="label" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {!fills && <View style={styles.grip} />}
        {actions}
        {onClose && <IconButton icon="chevron-down" label={t('close')} onPress={onClose} />}
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  handle: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingLeft: space.lg,
    cursor: 'pointer',
  },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  fill: { flex: 1 },
}));
