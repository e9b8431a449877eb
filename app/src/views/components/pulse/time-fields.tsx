import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '~/lib/clock';
import { dayLabel, daysFrom, movedToDay, slotsOf, startOfDay, timeLabel } from '~/lib/calendar';
import { InlineMessage } from '../inline-message';
import type { Choice } from '../segments';
import { Select } from '../select';

const daysOffered = 90;
const minuteMs = 60_000;

/** A picker must hold its own value, even one that is no longer on offer. */
function choicesOf(
  offered: number[],
  chosen: number,
  label: (time: number) => string,
): Choice<string>[] {
  return [...new Set([...offered, chosen])]
    .sort((a, b) => a - b)
    .map((time) => ({ value: String(time), label: label(time) }));
}

interface Props {
  /** Epoch ms. */
  time: number;
  onChange: (time: number) => void;
}

/** The day and time at which a question goes out, in the device's time zone. */
export function TimeFields({ time, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useClock((exact) => exact - (exact % minuteMs));
  const day = startOfDay(time);
  const slots = slotsOf(day).filter((slot) => slot > now);
  return (
    <>
      <Select
        label={t('Day')}
        choices={choicesOf(daysFrom(now, daysOffered), day, (each) => dayLabel(t, each, now))}
        value={String(day)}
        onChange={(chosen) => onChange(movedToDay(time, Number(chosen), now))}
      />
      <Select
        label={t('Time')}
        choices={choicesOf(slots, time, timeLabel)}
        value={String(time)}
        onChange={(chosen) => onChange(Number(chosen))}
      />
      {time <= now && (
        <InlineMessage tone="note" message={t('This time has passed, so it goes out at once')} />
      )}
    </>
  );
}
