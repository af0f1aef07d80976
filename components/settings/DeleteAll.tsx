import { useState, type ReactElement } from 'react';
import { PillButton } from '@/components/common/buttons';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DELETE_ALL } from '@/components/common/wording';

export function DeleteAll({ storeName, onDelete }: { storeName: string; onDelete(): void }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        kind="destructive"
        icon="trash-outline"
        label={DELETE_ALL}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`${DELETE_ALL}?`}
          text={`Every reading, score, report, answer and setting in this app will be gone for good. ${storeName} keeps its own readings.`}
          confirmLabel="Delete everything"
          cancelLabel="Keep my data"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onDelete();
          }}
        />
      )}
    </>
  );
}
