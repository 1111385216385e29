/** How the phone writes dates, times and numbers. */
export interface Region {
  /** The language shown, with the phone's region: "en-US". */
  locale: string;
  decimalSeparator: string;
  /** Missing where the system does not say, and then the locale decides. */
  uses24Hours?: boolean;
}

let current: Region = { locale: "en-GB", decimalSeparator: "." };

export function currentRegion(): Region {
  return current;
}

export function setRegion(region: Region): void {
  current = region;
}
