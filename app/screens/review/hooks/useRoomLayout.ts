import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size } from '@design/tokens';
import { useSideBySide } from '@design/useSideBySide';

/** Below this the keyboard is open, and only the stage and the input bar fit. */
const crampedHeight = 440;
const shortHeight = 600;
/** The header, the transport bar and the input bar. */
const barsHeight = 200;
const usefulListHeight = 220;
const shortListHeight = 150;

/** Arranges the page by the room that it really has, and by the shape of the video. */
export function useRoomLayout(ratio: number, comparing: boolean) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  // An approver's buttons, with the editor's message.
  const [footerHeight, setFooterHeight] = useState(0);
  const height = measured ?? window.height;
  const sideBySide = useSideBySide();
  const spareHeight = height - barsHeight - window.width / ratio;
  return {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setMeasured(nativeEvent.layout.height),
    onFooterLayout: ({ nativeEvent }: LayoutChangeEvent) => setFooterHeight(nativeEvent.layout.height),
    sideBySide,
    /** A phone on its side: the stage takes the whole height, and the header moves over the list. */
    low: sideBySide && height < crampedHeight + 60,
    cramped: !sideBySide && height < crampedHeight,
    /** An open list would leave an upright video the size of a stamp. */
    short: height < shortHeight,
    sideWidth: Math.min(size.sidePanel, Math.max(320, window.width * 0.4)),
    /** A wide video leaves room for the list without shrinking. */
    listFits: spareHeight >= usefulListHeight,
    // Two wide videos lie one above the other, and need the room more than the list does.
    listHeight:
      comparing && ratio > 1 ? shortListHeight : Math.max(spareHeight, height * 0.38) - footerHeight,
  };
}
