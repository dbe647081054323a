import { keepWithNext } from '../../print/paginateBlocks';
import { renderRow } from '../../print/renderRow';
import type { PrintBlock } from '../../print/paginateBlocks';

const PADDING = 8;

export function renderSectionTitle(
  width: number,
  title: string,
  subtitle = '',
): PrintBlock[] {
  const paragraphs = [
    { text: title, style: 'heading' as const },
    { text: subtitle, style: 'detail' as const },
  ];
  return keepWithNext(renderRow([{ width, paragraphs }], { padding: PADDING }));
}
