import type { ReactElement } from 'react';

import { MeaningButton } from '@/components/answer/MeaningButton';
import type { ButtonProps } from '@/components/common';
import { loneNumber } from '@/services/typing';
import { useStoreApi } from '@/store';

/** For a display that holds just one number. It is read when pressed, so no digit redraws this. */
export function LoneNumberButton(button: Pick<ButtonProps, 'kind' | 'iconOnly'>): ReactElement {
  const store = useStoreApi();
  return (
    <MeaningButton
      number={() => ({ plain: loneNumber(store.getState().calculator)!, seenAsWritten: true })}
      {...button}
    />
  );
}
