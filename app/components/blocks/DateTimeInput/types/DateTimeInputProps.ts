export type DateTimeInputProps = {
  /** Only spoken. */
  label: string;
  /** An invalid date while the browser's input is half filled. */
  value: Date;
  onChange: (value: Date) => void;
};
