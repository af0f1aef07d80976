import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '@/components/common/buttons';
import { FILL, Row } from '@/components/common/layout';
import { Txt } from '@/components/common/Txt';
import { REMEDY_LABELS } from '@/components/health/wording';
import { stylesFor } from '@/lib/ui/look';
import { CONTROL_HEIGHT, CORNER, GAP } from '@/lib/ui/tokens';
import { openHelp } from './links';

interface FlashProps {
  flash: { text: string; undo?(): void; offersHelp?: boolean };
  /** Must keep its identity, or the flash would never time out. */
  onDone(): void;
}

const SHOWN_MS = 7000;
const ABOVE_TAB_BAR = 80;

const useStyles = stylesFor(({ palette }) => ({
  flash: {
    position: 'absolute',
    left: GAP.large,
    right: GAP.large,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    borderRadius: CORNER.field,
    backgroundColor: palette.flash,
  },
}));

export function Flash({ flash, onDone }: FlashProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(flash.text);
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [flash, onDone]);
  const button = (label: string, act: () => void): ReactElement => (
    <TextButton
      label={label}
      colour="flashAction"
      onPress={() => {
        onDone();
        act();
      }}
    />
  );
  return (
    <Row
      role="status"
      gap="medium"
      style={[useStyles().flash, { bottom: useSafeAreaInsets().bottom + ABOVE_TAB_BAR }]}
    >
      <Txt colour="onFlash" style={FILL}>
        {flash.text}
      </Txt>
      {flash.undo && button('Undo', flash.undo)}
      {flash.offersHelp && button(REMEDY_LABELS.help, openHelp)}
    </Row>
  );
}
