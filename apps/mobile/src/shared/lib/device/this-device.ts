import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Device } from "./device";
import { siblings } from "./siblings";
import { vault } from "./vault";

export const thisDevice: Device = { storage: AsyncStorage, siblings, vault, newId: randomUUID };
