import type { ReactElement } from 'react';
import { Card } from './Card';
import { Heading, Txt } from './Txt';

export interface Topic {
  title: string;
  text: string;
}

export function Topics({ topics }: { topics: readonly Topic[] }): ReactElement[] {
  return topics.map(({ title, text }) => (
    <Card key={title}>
      <Heading>{title}</Heading>
      <Txt>{text}</Txt>
    </Card>
  ));
}
