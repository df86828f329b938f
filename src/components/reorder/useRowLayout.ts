import { useState } from 'react';

import { sizes } from '@/theme';

const ESTIMATED_ROW_HEIGHT = sizes.row + sizes.border;

interface RowLayout {
  setHeaderHeight(height: number): void;
  setRowHeight(id: string, height: number): void;
  getRowLayout(ids: readonly string[], index: number): { index: number; offset: number; length: number };
}

function createRowLayout(): RowLayout {
  const heightsById = new Map<string, number>();
  let headerHeight = 0;
  let cache: { ids: readonly string[]; offsets: number[] } | null = null;

  function computeOffsets(ids: readonly string[]): number[] {
    let offset = 0;
    return [0, ...ids.map((id) => (offset += heightsById.get(id) ?? ESTIMATED_ROW_HEIGHT))];
  }

  return {
    setHeaderHeight(height) {
      headerHeight = height;
    },
    setRowHeight(id, height) {
      // The rows of a hidden screen can report a height of 0.
      if (height === 0 || height === heightsById.get(id)) return;
      heightsById.set(id, height);
      cache = null;
    },
    getRowLayout(ids, index) {
      if (cache?.ids !== ids) cache = { ids, offsets: computeOffsets(ids) };
      const [start = 0, end = start] = cache.offsets.slice(index, index + 2);
      return { index, offset: headerHeight + start, length: end - start };
    },
  };
}

/**
 * Gives a list the position of every row, from measured heights and an estimate for the rest. Without positions,
 * a list of mixed heights has to render every row on the way to a distant one.
 */
export function useRowLayout(): RowLayout {
  const [rowLayout] = useState(createRowLayout);
  return rowLayout;
}
