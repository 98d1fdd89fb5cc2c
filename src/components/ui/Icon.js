import {memo} from 'react';
import {useColors} from '../theme.js';

/** @typedef {import('lucide-react-native').LucideIcon} Glyph Imported one by one, from `lucide-react-native/icons/`. */

export const Icon = memo(
  /** @param {{glyph: Glyph, color?: import('../theme.js').ColorName, size?: number, filled?: boolean}} props */
  function Drawn({glyph: Drawing, color = 'ink', size = 20, filled = false}) {
    const value = useColors()[color];
    return <Drawing aria-hidden color={value} fill={filled ? value : 'none'} size={size} />;
  },
);
