import { colors } from '../../utils/theme';
import { AppText } from '../AppText';

/** Names the action of a row that is a button as a whole. */
export function ActionLabel({ label }) {
  return (
    <AppText variant="bodyStrong" color={colors.primaryText}>
      {label}
    </AppText>
  );
}
