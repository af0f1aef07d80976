import { FakeHealthSource } from './FakeHealthSource';
import { previewFeed, type PreviewTrace } from './previewFeed';
import type { HealthStore } from './types';

const QUERY_KEY = 'preview.query';
const FEED_KEY = 'preview.feed';

// Moving between screens drops the address's choices, so the tab remembers them for a reload.
if (location.search) sessionStorage.setItem(QUERY_KEY, location.search);
const query = new URLSearchParams(sessionStorage.getItem(QUERY_KEY) ?? '');

const { previewTrace } = globalThis as { previewTrace?: PreviewTrace };
const feed = previewFeed(query, previewTrace, Date.now());
const source = new FakeHealthSource(feed.samples, () => Date.now(), feed.mode);
const previousFeed = localStorage.getItem(FEED_KEY) ?? feed.identity;
localStorage.setItem(FEED_KEY, feed.identity);

export const healthStore: HealthStore = {
  kind: feed.kind,
  source,
  replacesStoredData: previousFeed !== feed.identity,
  /** Stands for a trip to the phone's settings, where the user turns access on. */
  async openSettings() {
    source.mode = 'granted';
    query.delete('store');
    sessionStorage.setItem(QUERY_KEY, query.toString());
  },
};
