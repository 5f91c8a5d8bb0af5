import { getTimeZone } from "react-native-localize";

import type { Clock } from "../services";

export const clock: Clock = { getNowMs: () => Date.now(), getTimeZone };
