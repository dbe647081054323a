import type { GlyphProps } from '../../components/Glyph';
import type { ExpenseCategory } from '../../models/records/expense';

export const CATEGORY_GLYPHS: Record<ExpenseCategory, GlyphProps> = {
  meals: { icon: 'coffee', color: 'orange' },
  travel: { icon: 'truck', color: 'blue' },
  equipment: { icon: 'hard-drive', color: 'pink' },
  supplies: { icon: 'tool', color: 'purple' },
  lodging: { icon: 'home', color: 'green' },
  other: { icon: 'tag', color: 'gray' },
};
