/** A page with the learner's keypad under it, or beside it on a phone on its side. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Body, flexStyles } from '@/components/common';
import { DigitKeypad, type KeypadAction } from '@/components/keypad/DigitKeypad';
import { AvailableWidthContext, useAvailableWidth } from '@/hooks/useLayout';
import type { LetMeTry } from '@/hooks/useLetMeTry';
import { useNumberKeys } from '@/hooks/useNumberKeys';
import { useTranslator } from '@/i18n';
import { isFinished, keypadFor } from '@/services/methods/letMeTry';
import { SPACE, useAppTheme } from '@/theme';

import { VisibleHeightContext } from '../room';

const SIDE_SHARE = 0.48;

interface Props extends PropsWithChildren {
  readonly trying: LetMeTry;
  readonly beside: boolean;
  readonly onSteps: () => void;
  readonly onDone: () => void;
}

function actionsFor({ trying, onSteps, onDone }: Props): [other: KeypadAction, main: KeypadAction] {
  const { attempt, enter, showMe } = trying;
  if (isFinished(attempt)) {
    return [
      { word: 'letMeTry.key.steps', icon: ListOrdered, testID: 'pad-steps', onPress: onSteps },
      { word: 'letMeTry.key.done', icon: Check, testID: 'pad-done', onPress: onDone },
    ];
  }
  return [
    { word: 'letMeTry.key.showMe', icon: Eye, testID: 'pad-show', onPress: showMe },
    attempt.stage === 'asking'
      ? { word: 'letMeTry.key.check', icon: Check, testID: 'pad-check', onPress: enter }
      : { word: 'keypad.next', icon: ArrowRight, testID: 'pad-next', onPress: enter },
  ];
}

export function WithTurnKeypad(props: Props): ReactElement {
  const { trying, beside, children } = props;
  const { t } = useTranslator();
  const colours = useAppTheme().boxColours('page', 'hairline');
  const [otherAction, mainAction] = actionsFor(props);
  const typingArea = useNumberKeys(trying.press, mainAction.onPress);
  const [height, setHeight] = useState(0);
  const bodyWidth = useAvailableWidth();
  const width = Math.floor((bodyWidth + 2 * SPACE.base) * (beside ? SIDE_SHARE : 1));
  return (
    <View style={[flexStyles.fill, beside && flexStyles.columns]}>
      <View
        ref={typingArea}
        tabIndex={-1}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={flexStyles.fill}
      >
        <VisibleHeightContext value={height}>
          <AvailableWidthContext value={bodyWidth - (beside ? width : 0)}>
            <Body>{children}</Body>
          </AvailableWidthContext>
        </VisibleHeightContext>
      </View>
      <View
        role="group"
        aria-label={t('keypad.name')}
        style={[styles.keys, !beside && styles.below, colours, { width }]}
      >
        <AvailableWidthContext value={width}>
          <DigitKeypad
            kind={keypadFor(trying.attempt)}
            onKey={trying.press}
            otherAction={otherAction}
            mainAction={mainAction}
          />
        </AvailableWidthContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { justifyContent: 'flex-end', paddingVertical: SPACE.hair },
  below: { borderTopWidth: 1 },
});
