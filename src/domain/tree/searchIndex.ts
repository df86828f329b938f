import type { Entry, SearchChunk } from './entry';
import type { TaskTree } from './types';

// One search in a joined text is about 10 times faster than one search per entry.
const ENTRIES_PER_CHUNK = 32;

interface SearchIndex extends Pick<TaskTree, 'visitMatches'> {
  /** Adds `entry`, or records that its text may have changed. */
  putEntry(entry: Entry): void;
  removeEntry(entry: Entry): void;
}

/** Groups entries into chunks, so that a search skips each chunk whose joined text lacks the term. */
export function createSearchIndex(): SearchIndex {
  const chunksByKind: Record<Entry['kind'], SearchChunk[]> = { list: [], task: [] };

  function appendEntry(entry: Entry): SearchChunk {
    const chunks = chunksByKind[entry.kind];
    let chunk = chunks.at(-1);
    if (!chunk || chunk.entries.length === ENTRIES_PER_CHUNK) {
      chunk = { entries: [], joinedText: null };
      chunks.push(chunk);
    }
    chunk.entries.push(entry);
    return chunk;
  }

  return {
    putEntry(entry) {
      entry.searchChunk ??= appendEntry(entry);
      entry.searchChunk.joinedText = null;
    },

    removeEntry(entry) {
      const chunk = entry.searchChunk;
      if (!chunk) return;
      chunk.entries = chunk.entries.filter((otherEntry) => otherEntry !== entry);
      chunk.joinedText = null;
    },

    visitMatches(term, visit) {
      for (const chunk of [...chunksByKind.list, ...chunksByKind.task]) {
        chunk.joinedText ??= chunk.entries.map((entry) => entry.searchText).join('\n');
        if (!chunk.joinedText.includes(term)) continue;
        for (const entry of chunk.entries) {
          if (!entry.searchText.includes(term)) continue;
          if (!visit(entry.row, entry.searchTitle.includes(term) ? 'title' : 'notes')) return;
        }
      }
    },
  };
}
