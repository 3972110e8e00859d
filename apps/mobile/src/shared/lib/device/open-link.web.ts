import { openURL } from "expo-linking";

/** expo-linking would load a web address in the app's own tab. */
export async function openLink(url: string): Promise<void> {
  if (url.startsWith("https:")) window.open(url, "_blank", "noopener");
  else await openURL(url);
}
