import * as SecureStore from "expo-secure-store";

import type { Vault } from "./device";

const KEY = "refresh-token";

// Readable while the phone is locked in a pocket, and never copied to another one by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  keep: (token) =>
    token
      ? SecureStore.setItemAsync(KEY, token, options)
      : SecureStore.deleteItemAsync(KEY, options),
};
