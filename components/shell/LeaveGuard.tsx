import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

/** While `active`, asks before the back button or gesture drops what was typed. */
export function LeaveGuard({ active, text }: { active: boolean; text: string }): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <ConfirmDialog
      title="Leave this screen?"
      text={text}
      confirmLabel="Discard and leave"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(held)}
      onCancel={() => setHeld(null)}
    />
  );
}
