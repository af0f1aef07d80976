import type { ReactElement } from 'react';
import { PillButton } from './buttons';
import { Dialog } from './Dialog';
import { Txt } from './Txt';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <Txt>{props.text}</Txt>
      <PillButton label={props.cancelLabel} onPress={props.onCancel} />
      <PillButton kind="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
    </Dialog>
  );
}
