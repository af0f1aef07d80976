import {
  ACCESS_STEPS,
  wordingFor,
  type Problem,
  type StoreKind,
  type Wording,
} from '@/components/health/wording';

const CAUSES: Record<StoreKind, string> = {
  appleHealth: 'No readings came from Apple Health. Either access is off, or no app writes glucose there.',
  healthConnect: 'Your forecast is made from your CGM’s readings, so the app needs to read blood glucose.',
};

/** What to say when Setup cannot get at the health store. */
export function accessWording(problem: Problem | null, kind: StoreKind): Wording {
  if (problem && problem !== 'denied') return wordingFor(problem, kind);
  return {
    ...wordingFor('denied', kind),
    title: 'Health access needed',
    text: `${CAUSES[kind]}\n\n${ACCESS_STEPS[kind]}`,
  };
}
