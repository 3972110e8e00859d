import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

const fonts = {
  Inter400: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter600: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Inter800: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
};

/** Whether text can be drawn. A browser does not wait: it swaps Inter in when it has arrived. */
export function useInter(): boolean {
  const [loaded, error] = useFonts(fonts);
  return loaded || error !== null || Platform.OS === "web";
}
