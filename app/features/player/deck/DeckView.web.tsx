import { useLayoutEffect, useRef } from 'react';
import type { PlatformDeck } from './createDeck.web';
import type { DeckViewProps } from './deck.types';

export function DeckView({ deck, fit }: DeckViewProps<PlatformDeck>) {
  const holder = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    holder.current?.replaceChildren(deck.element);
    // The browser pauses an element that leaves the page, which would pass for an interruption.
    return () => deck.setRunning(false);
  }, [deck]);
  useLayoutEffect(() => {
    Object.assign(deck.element.style, { display: 'block', width: '100%', height: '100%', objectFit: fit });
  }, [deck, fit]);
  return <div ref={holder} aria-hidden style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }} />;
}
