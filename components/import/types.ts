export interface ImportDialogProps {
  readonly fileName: string;
  readonly onClose: () => void;
}
