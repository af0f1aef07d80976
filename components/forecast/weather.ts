import type { Tone } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import type { SpikeRisk } from '@/lib/glucose/forecast/forecast';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { Colour } from '@/lib/ui/tokens';

interface Weather {
  icon: IconName;
  colour: Colour;
  sky: Colour;
  tone: Tone;
}

export const WEATHER: Record<SpikeRisk, Weather> = {
  low: { icon: 'sunny', colour: 'sun', sky: 'sunSky', tone: 'good' },
  medium: { icon: 'cloud', colour: 'cloud', sky: 'cloudSky', tone: 'warn' },
  high: { icon: 'thunderstorm', colour: 'storm', sky: 'stormSky', tone: 'alert' },
};

const NO_WEATHER: Weather = { icon: 'help-circle-outline', colour: 'inkMuted', sky: 'card', tone: 'plain' };

/** Where lows are frequent or near, nothing is golden or green. */
export function weatherOf({ risk, phase, forecast, nearLow, lows }: WindowStatus): Weather {
  if (phase === 'asleep') return { ...NO_WEATHER, icon: 'bed-outline' };
  const weather = risk ? WEATHER[risk] : NO_WEATHER;
  const tone = risk === 'low' ? 'bare' : weather.tone;
  if (nearLow) return { icon: 'alert-circle', colour: 'alertInk', sky: 'alertWash', tone };
  const hasLows = forecast?.lowsMarker || lows.length > 0;
  return risk === 'low' && hasLows ? { ...weather, colour: 'inkMuted', sky: 'alertWash', tone } : weather;
}
