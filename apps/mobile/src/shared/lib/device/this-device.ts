import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { cabinet } from "./cabinet";
import type { Device } from "./device";
import { siblings } from "./siblings";
import { vault } from "./vault";

export const thisDevice: Device = {
  storage: AsyncStorage,
  siblings,
  vault,
  cabinet,
  newId: randomUUID,
};
