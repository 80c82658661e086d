import { t } from '../i18n';
import { colors } from './theme';

export const MAX_SCORE = 100;

const BAND_COLORS = {
  good: { color: colors.success, accentColor: colors.successAccent },
  caution: { color: colors.warning, accentColor: colors.warningAccent },
  poor: { color: colors.danger, accentColor: colors.dangerAccent },
  partlyRead: { color: colors.textSecondary, accentColor: colors.border },
};

/** Returns the label and colors of a score. A partly read label never gets its band's color. */
export function getScoreAppearance(analysis) {
  const band = analysis.partlyRead ? 'partlyRead' : analysis.band;
  return { label: t(`common.bands.${band}`), ...BAND_COLORS[band] };
}
