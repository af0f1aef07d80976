import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { stylesFor } from '@/lib/ui/look';
import { GAP, PREVIEW_WIDTH } from '@/lib/ui/tokens';
import { Card } from './Card';
import { Heading } from './Txt';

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

/** It shows for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Heading size="lead">{title}</Heading>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}
