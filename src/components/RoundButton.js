import { RADIUS } from '../constants/tokens.js';
import { usePalette } from '../hooks/useStyles.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** An icon button. With `fill` it is a disc of that palette colour. */
export default function RoundButton({ icon, label, fill, tone, size, iconSize, ...props }) {
  const palette = usePalette();
  const disc = {
    width: size,
    height: size,
    borderRadius: RADIUS.pill,
    backgroundColor: palette[fill],
  };
  return (
    <Tappable {...props} aria-label={label} style={disc}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </Tappable>
  );
}
