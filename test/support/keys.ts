import { KEY_FOR_SIGN } from '../../src/types/keys';

/** The test ids of the keys that type a sum in plain form. */
export const keyIdsFor = (text) => [...text].map((sign) => `key-${KEY_FOR_SIGN[sign] ?? sign}`);
