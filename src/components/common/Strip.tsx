import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND, SPACE, useLook } from '@/theme';

import { arrange } from './arrange';
import { Print } from './Print';
import { Tap } from './Tap';

interface Props {
  readonly text: string;
  readonly action: string;
  readonly onAction: () => void;
}

/** A dark bar with one action. It stays until it is dealt with: nothing in the app is timed. */
export function Strip({ text, action, onAction }: Props): ReactElement {
  return (
    <View style={[styles.strip, { backgroundColor: useLook().palette.ink }]}>
      <Print tone="onAccent" style={styles.text}>
        {text}
      </Print>
      <Tap label={action} onPress={onAction} style={arrange.middle}>
        <Print strong tone="working">
          {action}
        </Print>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.tight,
    marginHorizontal: SPACE.base,
    marginVertical: SPACE.tight,
    paddingHorizontal: SPACE.base,
    borderRadius: ROUND.key,
  },
  text: { flexGrow: 1, flexBasis: 160, paddingVertical: SPACE.tight },
});
