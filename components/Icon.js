import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../utils/theme';

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, size = 20, color = colors.textPrimary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
