import type { ReactNode } from 'react';

export interface BarPlaceProps {
  left: number;
  top: number;
  children: ReactNode;
}

export interface BarButtonProps {
  label: string;
  selected: boolean;
  box: { width: number; height: number; borderRadius: number; backgroundColor: string };
  onPress: () => void;
  children: ReactNode;
}

export type BarGroupProps = Omit<BarPlaceProps, 'top'>;
