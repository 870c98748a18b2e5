/** The screens of the stack and the tabs inside its root. */
import type { Question } from './question';

export type TabName = 'calculator' | 'time' | 'percent' | 'history' | 'settings';

export type Routes = {
  Welcome: undefined;
  Tabs: undefined;
  Workings: { question: Question };
  Solve: { question: Question };
  /** `number` is an answer as it was shown, in plain form. */
  Meaning: { number: string };
  Everyday: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends Routes {}
  }
}
