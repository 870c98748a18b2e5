/** A field's boxes with their message. Beside the keypad, both give way until they fit. */
import { type PropsWithChildren, type ReactElement, type Ref, useId, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { flexStyles, TextScaleLimit } from '@/components/common';
import { RefusalMessage } from '@/components/notation/RefusalMessage';
import { BoxGroupContext, useFieldFocus, useScaleThatFitsKeypad } from '@/hooks/useKeypadDock';
import type { FieldError } from '@/services/forms';
import { fieldInUse } from '@/store/fieldFocus';

interface Props<Input> extends PropsWithChildren {
  readonly error?: FieldError<Input>;
  readonly onMend: (input: Input) => void;
  /** For boxes that, with their message, may be taller than the window. */
  readonly messageRef?: Ref<View>;
}

export function WithMessage<Input>(props: Props<Input>): ReactElement {
  const { error, onMend, messageRef, children } = props;
  const view = useRef<View>(null);
  const id = useId();
  const message = useRef<View>(null);
  const group = useMemo(
    () => (error ? { views: [view, message], messageId: id } : { views: [view] }),
    [error, id]
  );
  const inUse = useStore(useFieldFocus(), (state) => fieldInUse(state)?.messageId === id);
  const scale = useScaleThatFitsKeypad();
  return (
    <View ref={view} collapsable={false} style={flexStyles.stack}>
      <TextScaleLimit most={error ? scale : Infinity}>
        <BoxGroupContext value={group}>{children}</BoxGroupContext>
        {error && (
          <View ref={message} id={id} testID={inUse ? 'message-in-use' : undefined}>
            <View ref={messageRef} collapsable={false}>
              <RefusalMessage error={error} onMend={onMend} dense={scale < 1} />
            </View>
          </View>
        )}
      </TextScaleLimit>
    </View>
  );
}
