export interface Pin {
  id: string;
  timeMs: number;
  /** Makes it a range. */
  endMs?: number | null;
  /** Shown while the pointer is on it. */
  label: string;
  selected?: boolean;
  done?: boolean;
}

export interface Band {
  startMs: number;
  endMs: number;
}

export interface ScrubberMarks {
  pins?: Pin[];
  /** Called after the player has paused on the pin's frame. */
  onPinPress?: (id: string) => void;
  /** What changed since an earlier version. */
  bands?: Band[];
  /** The address of a still for a time. */
  thumbnailAt?: (ms: number) => string;
}

const rank = ({ selected, done }: Pin) => (selected ? 2 : done ? 0 : 1);

/** One pin for each stretch of `slotMs`, the selected or an open one first, so thousands cost no more than a few. */
export function thinPins(pins: Pin[], slotMs: number): Pin[] {
  const slots = new Map<number, Pin>();
  for (const pin of pins) {
    const slot = Math.floor(pin.timeMs / slotMs);
    const holder = slots.get(slot);
    if (!holder || rank(pin) > rank(holder)) slots.set(slot, pin);
  }
  return [...slots.values()].sort((a, b) => rank(a) - rank(b));
}

export function nearestPin(pins: Pin[], ms: number, withinMs: number): Pin | undefined {
  const distance = (pin: Pin) => Math.abs(pin.timeMs - ms);
  return pins.filter((pin) => distance(pin) <= withinMs).sort((a, b) => distance(a) - distance(b))[0];
}
