import { useState } from 'react';
import type { Unit } from '@/lib/format/glucose';
import {
  parseRange,
  rangeAsText,
  wakeTimeError,
  type PreferencesForm,
  type RangeText,
} from '@/lib/glucose/preferences';
import type { TargetRange } from '@/lib/glucose/readings/tally';
import type { WakeTimes } from '@/lib/glucose/windows';
import { changeSettings, changeView } from './settingsActions';
import { useAppState } from './store';
import { useSettings } from './useSettings';

/** The form that Setup and Settings share. The unit and wake times save at once, the range on request. */
export function usePreferences(): PreferencesForm {
  const settings = useSettings((settings) => settings);
  const hour24 = useAppState((state) => state.hour24);
  const [typed, setTyped] = useState<Partial<RangeText>>({});
  /** An unsaved range that was typed in the other unit. */
  const [carried, setCarried] = useState<TargetRange | null>(null);
  const [checked, setChecked] = useState(false);
  const [refusedWake, setRefusedWake] = useState<Partial<WakeTimes>>({});

  const base = carried ?? settings;
  const rangeText = { ...rangeAsText(base, settings.unit), ...typed };
  const { range, errors = {} } = parseRange(rangeText, settings.unit, base);
  const wake = { wakeWeekday: settings.wakeWeekday, wakeWeekend: settings.wakeWeekend, ...refusedWake };

  return {
    unit: settings.unit,
    rangeText,
    rangeErrors: checked ? errors : {},
    rangeUnsaved: range?.lowMgdl !== settings.lowMgdl || range.highMgdl !== settings.highMgdl,
    wake,
    wakeErrors: {
      wakeWeekday: wakeTimeError(wake.wakeWeekday, hour24),
      wakeWeekend: wakeTimeError(wake.wakeWeekend, hour24),
    },
    hasErrors: (checked && !range) || Object.keys(refusedWake).length > 0,

    setUnit(unit: Unit) {
      // Text that is no valid range stays as typed: it may well be meant for the new unit.
      if (range) {
        setCarried(range);
        setTyped({});
      }
      void changeView({ unit });
    },

    typeLimit: (field, text) => setTyped({ ...typed, [field]: text }),

    async saveRange() {
      setChecked(!range);
      if (!range || !(await changeSettings(range, 'Range saved. Your figures now use it.'))) return false;
      setCarried(null);
      setTyped((latest) => (latest === typed ? {} : latest));
      return true;
    },

    setWake(field, hhmm) {
      const { [field]: _replaced, ...others } = refusedWake;
      const refused = wakeTimeError(hhmm, hour24) !== null;
      setRefusedWake(refused ? { ...others, [field]: hhmm } : others);
      if (!refused) void changeSettings({ [field]: hhmm });
    },
  };
}
