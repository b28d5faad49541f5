import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

/** Renaming the database would hide everything that users have stored. */
const DATABASE_NAME = 'rubban';

export const deviceStorage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);
