import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, FILL, Row } from '@/components/common/layout';
import { Heading, Txt } from '@/components/common/Txt';
import { WEATHER } from '@/components/forecast/weather';
import { useLook } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';

const SKY = {
  borderRadius: CORNER.card,
  padding: GAP.large,
  flexDirection: 'row',
  justifyContent: 'space-evenly',
} as const;

function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="medium">
      <Icon name={icon} />
      <Txt style={FILL}>{text}</Txt>
    </Row>
  );
}

export function PrivacyPromise(): ReactElement {
  return (
    <Point icon="lock-closed-outline" text="Your readings stay on this phone. No account, nothing sold." />
  );
}

export function Introduction(): ReactElement {
  const { palette } = useLook();
  return (
    <Column gap="medium">
      <LinearGradient
        colors={[palette.sunSky, palette.cloudSky, palette.stormSky]}
        start={[0, 0]}
        end={[1, 0]}
        style={SKY}
      >
        {Object.values(WEATHER).map(({ icon, colour }) => (
          <Icon key={icon} name={icon} colour={colour} size={52} />
        ))}
      </LinearGradient>
      <Heading size="title">A forecast for your glucose</Heading>
      <Point
        icon="partly-sunny-outline"
        text="See how each part of your day tends to go, from your own CGM readings."
      />
      <PrivacyPromise />
    </Column>
  );
}
