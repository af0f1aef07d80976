import type { ReactElement, ReactNode } from 'react';
import { Column, FILL, Row } from '@/components/common/layout';
import { Heading, Note } from '@/components/common/Txt';
import { MIN_TARGET } from '@/lib/ui/tokens';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function PageTitle({ title, subtitle, children }: PageTitleProps): ReactElement {
  return (
    <Row gap="none" style={{ minHeight: MIN_TARGET }}>
      <Column gap="none" style={FILL}>
        <Heading size="title">{title}</Heading>
        {subtitle ? <Note>{subtitle}</Note> : null}
      </Column>
      {children}
    </Row>
  );
}
