/** A method's current move with its dots, sized for the room around it and kept in sight. */
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles } from '@/components/common';
import { useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { MIN_TAP_SIZE, SPACE, useAppTheme } from '@/theme';
import type { Method } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import { fitMoves } from './fitMoves';
import { DOTS_HEIGHT, MoveDots } from './MoveDots';
import { MoveView } from './MoveView';
import { useButtonFitsWithMove, useFitsAboveMove, useMoveInView, useVisibleHeight } from './room';

/** The height left for the line that says whose turn it is. */
const TURN_HEADING = 44;

/** Children are buttons, which stay in sight with the move. */
interface Props extends PropsWithChildren {
  readonly method: Method;
  readonly at: number;
  /** Only a method that is in use scrolls the page. */
  readonly inUse: boolean;
  /** Keeps room for the method's questions, and for a hint. */
  readonly trying?: boolean;
  /** Given while the learner is being asked for this move's number. */
  readonly typed?: string;
  readonly hint?: Phrase;
  /** It stays in sight with the move too, unless the move needs all the room. */
  readonly button?: ReactNode;
}

export function FittedMove({
  method,
  at,
  inUse,
  trying,
  typed,
  hint,
  button,
  children,
}: Props): ReactElement {
  const theme = useAppTheme();
  const translator = useTranslator();
  const width = useAvailableWidth();
  const windowHeight = useWindowLayout().height;
  const isRoomy = useButtonFitsWithMove();
  const keepsButton = isRoomy && !children && !hint;
  const isTall = useFitsAboveMove('methodChips');
  const below = DOTS_HEIGHT + (trying || children || keepsButton ? MIN_TAP_SIZE : 0);
  const above = trying && isRoomy ? TURN_HEADING : 0;
  const height = useVisibleHeight() - above - below - SPACE.loose;
  const { moves } = method;
  const layout = useMemo(() => {
    const turns = trying ? moves.flatMap(({ turn }) => turn ?? []) : [];
    return fitMoves([...moves, ...turns], { width, height, windowHeight }, theme, translator);
  }, [moves, trying, width, height, windowHeight, theme, translator]);

  const move = (typed !== undefined && moves[at].turn) || moves[at];
  const { wholeRef, factRef } = useMoveInView(
    useMemo(() => inUse && [move, layout, hint], [inUse, move, layout, hint])
  );
  const sharesRow = keepsButton && !isTall && Boolean(button);
  return (
    <>
      <View
        ref={wholeRef}
        collapsable={false}
        testID={inUse && !hint ? 'move-in-use' : undefined}
        style={flexStyles.closeStack}
      >
        <MoveView move={move} typed={typed} hint={hint} factRef={factRef} {...layout} />
        <View style={sharesRow ? [flexStyles.wrap, styles.shared] : flexStyles.stack}>
          <MoveDots at={at} total={moves.length} close={sharesRow} />
          {keepsButton && button}
        </View>
        {children}
      </View>
      {!keepsButton && button}
    </>
  );
}

const styles = StyleSheet.create({
  shared: { justifyContent: 'space-around', rowGap: 0, marginTop: -SPACE.tight },
});
