import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { stylesFor } from '@/lib/ui/look';
import { CORNER, GAP } from '@/lib/ui/tokens';

const useStyles = stylesFor(({ palette }) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  sheet: { backgroundColor: palette.card, borderRadius: CORNER.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: GAP.medium,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
}));

/** The library's own handle and background present themselves to screen readers as sliders. */
function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().sheet]} />;
}

/** The content of a transparent modal route, so that Android's back button closes it. */
export function Sheet({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView aria-modal role="dialog" aria-label={label} style={useStyles().scrim}>
      <Tappable label="Close" style={StyleSheet.absoluteFill} onPress={onClose} />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + GAP.large}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <Column
            gap="medium"
            style={{ paddingHorizontal: GAP.large, paddingBottom: insets.bottom + GAP.large }}
          >
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
