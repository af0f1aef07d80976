import type { ReactElement } from 'react';
import { useLook } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';
import { TINTS, type Tint } from './Badge';
import { TextButton } from './buttons';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, FILL, Row } from './layout';
import { Txt } from './Txt';

export interface BannerAction {
  label: string;
  busy?: boolean;
  onPress(): void;
}

interface BannerProps {
  tint: Tint;
  icon: IconName;
  title: string;
  text: string;
  actions?: BannerAction[];
}

export function Banner({ tint, icon, title, text, actions = [] }: BannerProps): ReactElement {
  const { ink, wash } = TINTS[tint];
  const { cramped } = useLook();
  return (
    <Card
      role="status"
      aria-live="polite"
      fill={wash}
      style={actions.length > 0 && { paddingBottom: GAP.tight }}
    >
      <Row gap="medium" style={{ alignItems: 'flex-start' }}>
        {!cramped && <Icon name={icon} colour={ink} />}
        <Column gap="hair" style={FILL}>
          <Txt bold colour={ink}>
            {title}
          </Txt>
          <Txt size="small">{text}</Txt>
          <Row wrap gap="wide">
            {actions.map((action) => (
              <TextButton key={action.label} colour={ink} {...action} />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
