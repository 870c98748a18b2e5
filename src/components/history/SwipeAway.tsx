import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLook } from '@/theme';

export function SwipeAway({
  onSwiped,
  children,
}: {
  onSwiped: () => void;
  children: ReactNode;
}): ReactElement {
  const { palette } = useLook();
  return (
    <Swipeable
      onSwipeableOpen={onSwiped}
      renderRightActions={() => (
        <View style={{ width: 120, backgroundColor: palette.ink }}>
          <Trash color={palette.onAccent} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
