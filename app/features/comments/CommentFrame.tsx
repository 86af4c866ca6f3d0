import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Comment } from '@core/review/comment.schema';
import { referenceShortSide } from '@core/timeline/canvas';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';
import { DrawingOverlay } from '@features/drawing/DrawingOverlay';

interface Props {
  comment: Pick<Comment, 'frameUrl' | 'frameRatio' | 'annotation'>;
  /** Of the square that the frame is fitted into. */
  size?: number;
  /** Leaves the picture out for now. */
  waiting?: boolean;
}

const linePoints = 2;

/** The frame that was commented on, with its drawing. */
export function CommentFrame({ comment: { frameUrl, frameRatio, annotation }, size = 64, waiting }: Props) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const [width, height] = [size * Math.min(1, frameRatio), size * Math.min(1, 1 / frameRatio)];
  const label = annotation
    ? ({ role: 'img', 'aria-label': t('thread.drawing') } as const)
    : { 'aria-hidden': true };

  return (
    <View {...label} style={[styles.frame, { width, height }]}>
      {!waiting && <Image aria-hidden source={{ uri: frameUrl }} style={StyleSheet.absoluteFill} />}
      <DrawingOverlay
        annotation={annotation}
        ratio={frameRatio}
        thinnest={(linePoints * referenceShortSide) / Math.min(width, height)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.tag, backgroundColor: colors.stage },
}));
