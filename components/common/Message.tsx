import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { stylesFor } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Heading, Txt } from './Txt';

interface MessageProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

const useStyles = stylesFor(({ palette }) => ({
  card: { paddingVertical: GAP.wide, gap: GAP.medium },
  disc: {
    alignSelf: 'center',
    padding: GAP.large,
    borderRadius: CORNER.round,
    backgroundColor: palette.accentWash,
  },
}));

/** An empty, learning or error state: what is the case, and what comes next. */
export function Message({ icon, title, text, children }: MessageProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Heading size="lead" centred>
        {title}
      </Heading>
      <Txt centred colour="inkMuted">
        {text}
      </Txt>
      {children}
    </Card>
  );
}
