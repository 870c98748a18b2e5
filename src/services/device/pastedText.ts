import { getStringAsync } from 'expo-clipboard';

/** What the user has just pasted into a box, with its line breaks. Empty if it cannot be read. */
export const pastedText = (): Promise<string> => getStringAsync().catch(() => '');
