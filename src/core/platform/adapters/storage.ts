import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../services";

export const storage: KeyValueStorage = createAsyncStorage("sunsquat");
