/** The origin of an address as people type it, or null when it is none or is not encrypted. */
export function readServerAddress(typed: string): string | null {
  const match = /^(?:https:\/\/)?((?:[a-z\d-]+\.)*[a-z\d-]+(?::\d{1,5})?)(?:\/\S*)?$/i.exec(
    typed.trim(),
  );
  return match?.[1] ? `https://${match[1].toLowerCase().replace(/:443$/, "")}` : null;
}

export function hostOf(address: string): string {
  return address.replace(/^\w+:\/\//, "");
}
