/** A horizontal strip of a page, which is never split. */
export interface Block {
  height: number;
  /** Space above the block, dropped at the top of a page. */
  marginTop?: number;
  startsPage?: boolean;
  keepWithPrevious?: boolean;
  /** Repeated above this block if it is the first of a page, as a table's header row is. */
  pageHeader?: Block[];
  /** The x positions of column rules. Adjacent blocks with the same array share one set of lines. */
  columnRules?: number[];
  draw(y: number): void;
}

export interface PlacedBlock {
  block: Block;
  y: number;
}

const KEPT_TAIL_LENGTHS = [4, 3, 2];

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((total, block) => total + block.height + (block.marginTop ?? 0), 0);
}

function groupKeptBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup && block.keepWithPrevious) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Of a group that is taller than a page, only the last few blocks stay together. */
function splitOversizedGroup(group: Block[], pageHeight: number): Block[][] {
  const fitsPage = (blocks: Block[]): boolean =>
    sumHeights(blocks[0]?.pageHeader ?? []) + sumHeights(blocks) <= pageHeight;
  if (fitsPage(group)) return [group];

  const tailLength = KEPT_TAIL_LENGTHS.find((length) => fitsPage(group.slice(-length))) ?? 1;
  return [...group.slice(0, -tailLength).map((block) => [block]), group.slice(-tailLength)];
}

/** Assigns each block a page and a position, so that the page count is known before drawing. */
export function paginateBlocks(blocks: Block[], top: number, bottom: number): PlacedBlock[][] {
  const groups = groupKeptBlocks(blocks).flatMap((group) =>
    splitOversizedGroup(group, bottom - top),
  );
  let page: PlacedBlock[] = [];
  const pages = [page];
  let y = top;

  function placeBlock(block: Block): void {
    if (page.length > 0) y += block.marginTop ?? 0;
    page.push({ block, y });
    y += block.height;
  }

  for (const group of groups) {
    const needsNewPage = group[0]?.startsPage || y + sumHeights(group) > bottom;
    if (needsNewPage && page.length > 0) {
      page = [];
      pages.push(page);
      y = top;
      group[0]?.pageHeader?.forEach(placeBlock);
    }
    group.forEach(placeBlock);
  }
  return pages;
}
