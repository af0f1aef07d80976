import type { ReactElement, ReactNode } from 'react';
import { stylesFor } from '@/lib/ui/look';
import { CONTROL_HEIGHT, CORNER, GAP, TYPE_SCALE, TYPEFACE } from '@/lib/ui/tokens';
import { Column } from './layout';
import { Note, Txt } from './Txt';

export interface LabelledProps {
  label: string;
  error?: string | null;
  hint?: string;
}

export const useInputStyles = stylesFor(({ palette, scale }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: GAP.large,
    justifyContent: 'center',
    borderRadius: CORNER.field,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  text: { color: palette.ink, fontFamily: TYPEFACE.regular, fontSize: TYPE_SCALE.body[0] * scale },
  refused: { borderColor: palette.alertInk },
}));

/** A control with its label above and its error beside it. */
export function Labelled({
  label,
  error,
  hint,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="tight">
      <Txt bold>{label}</Txt>
      {children}
      {error ? (
        <Note role="alert" aria-live="polite" bold colour="alertInk">
          {error}
        </Note>
      ) : null}
      {hint ? <Note>{hint}</Note> : null}
    </Column>
  );
}
