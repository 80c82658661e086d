const DAYS_PER_UNIT = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts an ISO 8601 period such as "P3D" or "P1W2D". */
export function countPeriodDays(period) {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, unitCount, unit]) => dayCount + Number(unitCount) * DAYS_PER_UNIT[unit],
    0,
  );
}
