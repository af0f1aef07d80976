import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/common/Txt';
import { stylesFor } from '@/lib/ui/look';
import { PREVIEW_WIDTH } from '@/lib/ui/tokens';

const useStyles = stylesFor(({ palette }) => ({
  desk: { flex: 1, alignItems: 'center', backgroundColor: palette.divider },
  phone: { flex: 1, width: '100%', maxWidth: PREVIEW_WIDTH, overflow: 'hidden' },
  label: { backgroundColor: palette.warnWash, paddingVertical: 2 },
}));

export function DeviceFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <View role="main" style={styles.phone}>
        <Txt size="small" bold centred colour="warnInk" style={styles.label}>
          Sample data
        </Txt>
        {children}
      </View>
    </View>
  );
}
