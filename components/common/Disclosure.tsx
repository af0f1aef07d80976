import { useState, type ReactElement, type ReactNode } from 'react';
import { GAP, MIN_TARGET } from '@/lib/ui/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, FILL } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const TOGGLE = {
  minHeight: MIN_TARGET,
  paddingHorizontal: GAP.large,
  flexDirection: 'row',
  alignItems: 'center',
} as const;

/** Content that stays out of the way until asked for. */
export function Disclosure({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Column gap="tight">
      <Tappable label={label} aria-expanded={open} style={TOGGLE} onPress={() => setOpen(!open)}>
        <Txt bold colour="accentInk" style={FILL}>
          {label}
        </Txt>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
      </Tappable>
      {open && <Column gap="medium">{children}</Column>}
    </Column>
  );
}

/** A screen's method and caveats. */
export function HowThisWorks({ paragraphs }: { paragraphs: readonly (string | false)[] }): ReactElement {
  return (
    <Disclosure label="How this works">
      <Card>{paragraphs.map((text) => text && <Txt key={text}>{text}</Txt>)}</Card>
    </Disclosure>
  );
}
