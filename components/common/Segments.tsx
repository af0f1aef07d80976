import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFor, useLook } from '@/lib/ui/look';
import { CONTROL_HEIGHT, GAP } from '@/lib/ui/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SegmentsProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange(value: T): void;
}

const useStyles = stylesFor(({ palette }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: CONTROL_HEIGHT - 3,
    padding: GAP.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: GAP.hair,
  },
  following: { borderLeftWidth: 1, borderColor: palette.divider },
  chosen: { backgroundColor: palette.accent },
}));

/** One choice of a few. The chosen one carries a tick, so that colour is not the only sign. */
export function Segments<T>({ label, options, value, onChange }: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  const size = useLook().cramped && options.length > 2 ? 'small' : 'body';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            tick
            role="radio"
            aria-checked={chosen}
            label={option.label}
            style={[styles.option, index > 0 && styles.following, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            {chosen && <Icon name="checkmark" colour="onAccent" size={18} />}
            <Txt bold centred size={size} colour={chosen ? 'onAccent' : 'ink'}>
              {option.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}
