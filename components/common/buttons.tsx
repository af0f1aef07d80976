import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CONTROL_HEIGHT, CORNER, GAP, MIN_TARGET, type Colour } from '@/lib/ui/tokens';
import { Icon, type IconName } from './Icon';
import { SHRINK } from './layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ActionProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  busy?: boolean;
}

const KINDS = {
  filled: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  outlined: { fill: 'card', edge: 'outline', ink: 'accentInk' },
  destructive: { fill: 'card', edge: 'alertInk', ink: 'alertInk' },
} satisfies Record<string, Record<string, Colour>>;

const useStyles = stylesFor(() => ({
  pill: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1.5,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
  },
  icon: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    maxWidth: '100%',
  },
}));

export function PillButton(
  props: ActionProps & { kind?: keyof typeof KINDS; icon?: IconName },
): ReactElement {
  const { kind = 'filled', icon, busy, disabled, ...rest } = props;
  const { palette } = useLook();
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Tappable
      tick
      disabled={disabled || busy}
      style={[useStyles().pill, { backgroundColor: palette[fill], borderColor: palette[edge] }]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} size={22} />
      )}
      <Txt bold centred colour={ink} style={SHRINK}>
        {props.label}
      </Txt>
    </Tappable>
  );
}

export function IconButton(
  props: ActionProps & { icon: IconName; colour?: Colour; tick?: boolean; repeatable?: boolean },
): ReactElement {
  const { icon, colour = 'accent', busy, ...rest } = props;
  const { palette } = useLook();
  return (
    <Tappable aria-busy={busy} style={useStyles().icon} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        <Icon name={icon} colour={colour} size={26} />
      )}
    </Tappable>
  );
}

export function TextButton({
  colour = 'accentInk',
  busy,
  ...rest
}: ActionProps & { colour?: Colour }): ReactElement {
  const { palette } = useLook();
  return (
    <Tappable aria-busy={busy} disabled={busy} style={useStyles().link} {...rest}>
      <Txt bold colour={colour} style={SHRINK}>
        {rest.label}
      </Txt>
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
    </Tappable>
  );
}
