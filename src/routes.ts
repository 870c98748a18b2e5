/** The screens of the stack and the tabs inside its root. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FormMode, Question } from '@/services/questions';
import type { ExactNumber, Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

export const TABS = ['calculator', 'time', 'percent', 'history', 'settings'] as const;

export type TabName = (typeof TABS)[number];

export type Routes = {
  Welcome: undefined;
  Tabs: undefined;
  Workings: { question: Question };
  Solve: { question: Question };
  /** `question` is given for a sum, and `fromStep` by the button on that step's open method. */
  LetMeTry: { answer: Explained; question?: SumQuestion; fromStep?: number };
  Meaning: { number: ExactNumber | string };
  Everyday: undefined;
  WhichSum: undefined;
  EverydayQuestion: { mode: FormMode };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const screenFor = (kind?: Explained['kind']): 'Solve' | 'Workings' =>
  kind === 'unknown' ? 'Solve' : 'Workings';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends Routes {}
  }
}
