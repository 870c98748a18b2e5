import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Shelf } from '.';

export const deviceShelf: Shelf = AsyncStorage;
