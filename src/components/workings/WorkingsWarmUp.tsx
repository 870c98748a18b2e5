/**
 * A browser compiles code when it first runs, which is much of what a first "=" costs there. So
 * workings are rendered once after start-up, unseen, and thrown away. Phones get compiled code.
 */
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReducedMotionContext } from '@/hooks/usePrefersReducedMotion';
import { afterPaint } from '@/services/device';
import type { SumQuestion } from '@/types/question';

import { Workings } from './Workings';

/** Between them, they use most parts of the screen. */
const waiting = ['2*?+3=11', '52-27', '864/24'].map((text): SumQuestion => ({ mode: 'sum', text }));

export function WorkingsWarmUp(): ReactElement | null {
  const [question, setQuestion] = useState<SumQuestion>();

  // A transition gives way to every key.
  useEffect(() => {
    if (!question) afterPaint(() => startTransition(() => setQuestion(waiting.shift())));
  }, [question]);

  if (!question) return null;
  // As a ref, it is called before anything is painted.
  const discard = (): void => setQuestion(undefined);
  return (
    <View ref={discard} style={styles.unseen}>
      <ReducedMotionContext value={true}>
        <Workings question={question} onDone={discard} />
      </ReducedMotionContext>
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
