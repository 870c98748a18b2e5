/** Which keys go where on the keypad for one number. The main action's place never changes. */
import type { WindowLayout } from '@/hooks/useLayout';
import { MIN_TAP_SIZE } from '@/theme';
import { DIGITS, FIELD_SIGNS, type FieldKey, type FieldSign, type KeypadKind } from '@/types/keys';
import type { Settings } from '@/types/settings';

export type KeyOrAction = FieldKey | 'otherAction' | 'mainAction';

interface KeyRow {
  /** A key that is named twice is twice as wide. */
  readonly keys: readonly KeyOrAction[];
  readonly tall?: boolean;
}

interface KeyColumn {
  readonly share: number;
  readonly rows: readonly KeyRow[];
}

interface DigitLayout {
  readonly columns: readonly KeyColumn[];
  readonly rowHeight: number;
  /** 0 unless 0 to 9 stand in one row of their own above the columns. */
  readonly rampHeight: number;
  readonly height: number;
}

const TALLEST_ROW = 60;
const ROWS_IN_WINDOW = 14;
const RAMP_ROWS = 1.6;

function inOrder(signs: readonly FieldSign[], withDigits: boolean): KeyColumn[] {
  const ownRow = signs.length > 2;
  const others: KeyOrAction[] = [...(ownRow ? [] : signs), 'delete', 'otherAction'];
  const rows = [
    ...(withDigits ? [DIGITS.slice(0, 5), DIGITS.slice(5)] : []),
    ...(ownRow ? [signs] : []),
    // The main action takes a third of the row.
    [...others, ...others, ...others.map(() => 'mainAction' as const)],
  ];
  return [{ share: 1, rows: rows.map((keys) => ({ keys })) }];
}

function traditional(signs: readonly FieldSign[]): KeyColumn[] {
  const onRight: FieldSign[] = signs.filter((sign) => sign === 'fraction' || sign === 'percent');
  const besideZero = signs.filter((sign) => !onRight.includes(sign));
  const digits: KeyRow[] = [
    { keys: ['7', '8', '9'] },
    { keys: ['4', '5', '6'] },
    { keys: ['1', '2', '3'] },
    { keys: (['0', '0', ...besideZero] as const).slice(-3) },
  ];
  const actions: KeyRow[] = [
    { keys: ['delete'], tall: onRight.length === 0 },
    { keys: onRight },
    { keys: ['otherAction'] },
    { keys: ['mainAction'] },
  ];
  return [
    { share: 0.6, rows: digits },
    { share: 0.4, rows: actions },
  ];
}

export function digitLayout(
  kind: KeypadKind,
  { layout, digitKeys, simpleKeypad }: Settings,
  window: WindowLayout
): DigitLayout {
  const signs = FIELD_SIGNS[kind].filter(
    (sign) => !simpleKeypad || (sign !== 'fraction' && sign !== 'percent')
  );
  const hasRamp = layout === 'magnitude' && digitKeys !== 'wide';
  const columns = layout === 'traditional' ? traditional(signs) : inOrder(signs, !hasRamp);
  const even = window.shape === 'side' ? TALLEST_ROW : Math.floor(window.height / ROWS_IN_WINDOW);
  const rowHeight = Math.max(MIN_TAP_SIZE, Math.min(TALLEST_ROW, even));
  const rampHeight = hasRamp ? Math.round(rowHeight * RAMP_ROWS) : 0;
  return {
    columns,
    rowHeight,
    rampHeight,
    height: rampHeight + rowHeight * columns[0].rows.length,
  };
}
