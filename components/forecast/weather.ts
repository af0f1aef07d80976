import type { Tone } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import type { SpikeRisk } from '@/lib/glucose/forecast/forecast';
import type { Colour } from '@/lib/ui/tokens';

export const WEATHER: Record<SpikeRisk, { icon: IconName; colour: Colour; sky: Colour; tone: Tone }> = {
  low: { icon: 'sunny', colour: 'sun', sky: 'sunSky', tone: 'good' },
  medium: { icon: 'cloud', colour: 'cloud', sky: 'cloudSky', tone: 'warn' },
  high: { icon: 'thunderstorm', colour: 'storm', sky: 'stormSky', tone: 'alert' },
};
