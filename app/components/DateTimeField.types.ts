export interface DateTimeFieldProps {
  label: string;
  value: Date;
  earliest: Date;
  onChange: (moment: Date) => void;
}
