import type { Tint } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import type { SpikeRisk } from '@/lib/glucose/forecast/forecast';
import type { WindowStatus } from '@/lib/glucose/forecast/windowStatus';
import type { Colour } from '@/lib/ui/tokens';

interface Weather {
  icon: IconName;
  colour: Colour;
  sky: Colour;
  tint: Tint;
}

export const WEATHER: Record<SpikeRisk, Weather> = {
  low: { icon: 'sunny', colour: 'sun', sky: 'sunSky', tint: 'good' },
  medium: { icon: 'cloud', colour: 'cloud', sky: 'cloudSky', tint: 'warn' },
  high: { icon: 'thunderstorm', colour: 'storm', sky: 'stormSky', tint: 'alert' },
};

const NO_WEATHER: Weather = { icon: 'help-circle-outline', colour: 'inkMuted', sky: 'card', tint: 'plain' };

/** Where lows are frequent or near, nothing is golden or green. */
export function weatherOf({ risk, phase, forecast, nearLow, lows }: WindowStatus): Weather {
  if (phase === 'asleep') return { ...NO_WEATHER, icon: 'bed-outline' };
  const weather = risk ? WEATHER[risk] : NO_WEATHER;
  const tint = risk === 'low' ? 'bare' : weather.tint;
  if (nearLow) return { icon: 'alert-circle', colour: 'alertInk', sky: 'alertWash', tint };
  const hasLows = forecast?.lowsMarker || lows.length > 0;
  return risk === 'low' && hasLows ? { ...weather, colour: 'inkMuted', sky: 'alertWash', tint } : weather;
}
