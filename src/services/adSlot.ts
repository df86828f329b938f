export interface Ad {
  title: string;
  body: string;
  url: string;
}

export interface AdSlot {
  /** Resolves with null if no ad is available. The banner then shows the placeholder, which promotes Premium. */
  loadAd(): Promise<Ad | null>;
}

/** The app has no ad network, so the slot always shows the placeholder. */
export function createAdSlot(): AdSlot {
  return { loadAd: () => Promise.resolve(null) };
}
