/** Shows the keypad for whichever field inside it is in use: below, or beside on a phone on its side. */
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Equal from 'lucide-react-native/icons/equal';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { flexStyles } from '@/components/common';
import { FieldFocusContext, HeightLeftContext } from '@/hooks/useKeypadDock';
import { AvailableWidthContext, useAvailableWidth, useWindowLayout } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { controlsLeaveFocus, listenForDismiss } from '@/services/device';
import { useStoreSelector } from '@/store';
import {
  createFieldFocus,
  dockedKeypad,
  type FieldFocusStore,
  fieldInUse,
  hasNext,
} from '@/store/fieldFocus';
import { SPACE, useAppTheme, WIDEST_PAGE } from '@/theme';

import { DigitKeypad, type KeypadAction } from './DigitKeypad';
import { digitLayout } from './digitLayouts';

const SUBMIT_ICONS = { workItOut: Equal, save: Check };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const SIDE_SHARE = 0.45;
/** Any less, and a key would be too narrow to tap. */
const NARROWEST = 304;

function FieldKeypad({ focus }: { readonly focus: FieldFocusStore }): ReactElement | null {
  const field = useStore(focus, fieldInUse);
  const goesOn = useStore(focus, hasNext);
  const { moveToNext, leaveField } = focus.getState();
  if (!field?.keypad) return null;
  const { submitKey, submit } = field;
  const mainAction: KeypadAction = goesOn
    ? { word: 'keypad.next', icon: ArrowRight, testID: 'pad-next', onPress: moveToNext }
    : {
        word: `keypad.${submitKey}`,
        icon: SUBMIT_ICONS[submitKey],
        testID: 'pad-submit',
        onPress: submit,
      };
  return (
    <DigitKeypad
      kind={field.keypad}
      onKey={field.press}
      otherAction={{
        word: 'keypad.hide',
        icon: ChevronDown,
        testID: 'pad-hide',
        onPress: leaveField,
      }}
      mainAction={mainAction}
    />
  );
}

interface Props extends PropsWithChildren {
  /** For a parent that needs to know when the keypad is docked, or to hide it. */
  readonly focus?: FieldFocusStore;
  /** For a dock that reaches under the system's bars. */
  readonly insets?: EdgeInsets;
}

export function KeypadDock({ focus: given, insets = NO_INSETS, children }: Props): ReactElement {
  const { t } = useTranslator();
  const { boxColours } = useAppTheme();
  const [focus] = useState(() => given ?? createFieldFocus());
  const { leaveField, keypadFocused, keypadBlurred } = focus.getState();
  const kind = useStore(focus, dockedKeypad);
  const docked = kind !== undefined;
  useEffect(() => (docked ? listenForDismiss(leaveField) : undefined), [docked, leaveField]);

  const window = useWindowLayout();
  const whole = useAvailableWidth();
  const beside = window.shape === 'side';
  const width = beside
    ? Math.max(NARROWEST, Math.floor(whole * SIDE_SHARE))
    : Math.min(whole, WIDEST_PAGE);
  const heightLeft = useStoreSelector(({ settings }) =>
    kind ? window.height - (beside ? 0 : digitLayout(kind, settings, window).height) : Infinity
  );
  const clear = { paddingBottom: insets.bottom + SPACE.hair, paddingRight: insets.right };

  return (
    <View
      style={[flexStyles.fill, beside && flexStyles.columns]}
      {...(docked && controlsLeaveFocus)}
    >
      <View style={flexStyles.fill}>
        <FieldFocusContext value={focus}>
          <HeightLeftContext value={heightLeft}>
            <AvailableWidthContext value={docked && beside ? whole - width - 1 : whole}>
              {children}
            </AvailableWidthContext>
          </HeightLeftContext>
        </FieldFocusContext>
      </View>
      {docked && (
        <View
          role="group"
          aria-label={t('keypad.name')}
          onFocus={keypadFocused}
          onBlur={keypadBlurred}
          style={[
            styles.dock,
            beside ? styles.beside : styles.below,
            boxColours('page', 'hairline'),
            clear,
          ]}
        >
          <View style={{ width }}>
            <AvailableWidthContext value={width}>
              <FieldKeypad focus={focus} />
            </AvailableWidthContext>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: SPACE.hair },
  below: { borderTopWidth: 1 },
  beside: { borderLeftWidth: 1 },
});
