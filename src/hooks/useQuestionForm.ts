/** The state of a form: what is typed, what is wrong with it, and its answer. */
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useWording } from '@/i18n';
import { afterPaint } from '@/services/device';
import { explainTo, reportSentences } from '@/services/questions';
import {
  blankEntry,
  type Entries,
  type Entry,
  type FormMode,
  FORMS,
  readSlot,
  type Slot,
} from '@/services/typing';
import { fixedPlaces, useSumlight } from '@/store';
import type { Question } from '@/types/question';
import type { Explained, Refused } from '@/types/working';

import { useVoice } from './useVoice';

export type SlotFault = Refused<unknown> & { readonly row?: number };

export interface QuestionForm {
  readonly mode: FormMode;
  readonly answer: Explained | null;
  /** By the name of the field. */
  readonly faults: Readonly<Record<string, SlotFault | undefined>>;
  /** A refusal that is about no one field, and so is put to the user as a question. */
  readonly doubt: Refused | null;
  entryOf(slot: Slot): Entry;
  /** Any change takes the answer and the messages away. */
  enter(changes: Entries): void;
  /** `assumed` holds for this one answer, and lapses at the next change. */
  submit(changes?: Entries, assumed?: Entries): void;
}

interface Attempt extends Pick<QuestionForm, 'faults' | 'doubt'> {
  readonly mode?: FormMode;
  readonly question?: Question;
  readonly assumed?: Entries;
}

const UNTRIED: Attempt = { faults: {}, doubt: null };

export function useQuestionForm(mode: FormMode): QuestionForm {
  const voice = useVoice();
  const { decimalSeparator } = useWording();
  const places = useSumlight(fixedPlaces);
  const remember = useSumlight((state) => state.remember);
  const changeEntries = useSumlight((state) => state.changeEntries);
  const own = useSumlight(
    useShallow((state) => FORMS[mode].map(({ label }) => state.entries[label]))
  );
  const [last, setLast] = useState(UNTRIED);
  const attempt = last.mode === mode ? last : UNTRIED;
  const { faults, doubt, question: answered } = attempt;
  const entryOf = (slot: Slot): Entry =>
    attempt.assumed?.[slot.label] ?? own[FORMS[mode].indexOf(slot)] ?? blankEntry(slot);

  const answer = useMemo(() => {
    const outcome = answered && explainTo(places, answered);
    return outcome?.ok ? outcome : null;
  }, [answered, places]);

  function enter(changes: Entries): void {
    changeEntries(changes);
    setLast(UNTRIED);
  }

  function reject(found: readonly (readonly [Slot, SlotFault])[]): void {
    setLast({
      ...UNTRIED,
      mode,
      faults: Object.fromEntries(found.map(([slot, fault]) => [slot.name, fault])),
    });
    voice.tell(({ say }) =>
      say(...found.flatMap(([slot, fault]) => [{ key: slot.label }, fault.refusal]))
    );
  }

  function submit(changes: Entries = {}, assumed = attempt.assumed): void {
    const fresh = { ...changes, ...assumed };
    changeEntries(changes);
    const fields: Record<string, unknown> = { mode };
    const unread: [Slot, SlotFault][] = [];
    for (const slot of FORMS[mode]) {
      const reading = readSlot(slot, fresh[slot.label] ?? entryOf(slot), decimalSeparator);
      if (!reading.ok) unread.push([slot, reading]);
      else if (reading.value !== undefined) fields[slot.name] = reading.value;
    }
    if (unread.length > 0) return reject(unread);

    const question = fields as Question;
    const outcome = explainTo(places, question);
    if (!outcome.ok) {
      const slot = FORMS[mode].find(({ name }) => name === outcome.refusal.field);
      if (slot) return reject([[slot, outcome]]);
      voice.echo(({ say }) => say(outcome.refusal));
      return setLast({ ...UNTRIED, mode, doubt: outcome });
    }
    Keyboard.dismiss();
    setLast({ ...UNTRIED, mode, question, assumed });
    if (!answered) afterPaint(() => remember(question, outcome));
    const { report } = outcome;
    if (report) voice.tell(({ say }) => say(...reportSentences(report)));
  }

  return {
    mode,
    answer,
    faults,
    doubt,
    enter,
    submit,
    entryOf,
  };
}
