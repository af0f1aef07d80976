import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { stylesFor } from '@/lib/ui/look';
import { GAP, PREVIEW_WIDTH } from '@/lib/ui/tokens';
import { PillButton } from './buttons';
import { Card } from './Card';
import { Heading, Txt } from './Txt';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

const useStyles = stylesFor(({ palette }) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: GAP.large,
    paddingVertical: 64,
  },
  dialog: { width: '100%', maxWidth: PREVIEW_WIDTH - 2 * GAP.large, padding: GAP.wide, gap: GAP.medium },
}));

/** Asks before something is lost. It shows for as long as it is rendered. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Heading size="lead">{props.title}</Heading>
          <Txt>{props.text}</Txt>
          <PillButton label={props.cancelLabel} onPress={props.onCancel} />
          <PillButton kind="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
        </Card>
      </ScrollView>
    </Modal>
  );
}
