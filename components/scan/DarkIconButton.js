import { colors } from '../../utils/theme';
import { IconButton } from '../IconButton';

/** An `IconButton` for the dark screens. It is white while `isActive`. */
export function DarkIconButton({ isActive, style, ...buttonProps }) {
  return (
    <IconButton
      color={isActive ? colors.textPrimary : colors.textInverse}
      style={[{ backgroundColor: isActive ? colors.surface : colors.cameraControl }, style]}
      {...buttonProps}
    />
  );
}
