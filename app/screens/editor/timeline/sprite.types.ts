export interface SpriteCellProps {
  url: string;
  box: { left: number; width: number; height: number };
  /** Where the whole sheet lies, seen from the box. */
  sheet: { left: number; top: number; width: number; height: number };
}
