import { useCallback, useMemo, useState } from 'react';

import { parsePartList } from './parsing/parsePartList';
import { useSearchIndex } from '../../components/parts/useSearchIndex';

/** A line's `key` is its text and occurrence, so that a choice survives an edit of other lines. */
function addLineKeys(entries) {
  const occurrenceCounts = new Map();
  return entries.map((entry) => {
    const occurrence = occurrenceCounts.get(entry.text) ?? 0;
    occurrenceCounts.set(entry.text, occurrence + 1);
    return { ...entry, key: `${occurrence} ${entry.text}` };
  });
}

/**
 * Returns the `lines` of `text`, which are null until the catalog can be searched.
 * `changeLine(key, changes)` overrides what was read from a line.
 */
export function usePastedLines(text) {
  const searchIndex = useSearchIndex();
  const [changesByKey, setChangesByKey] = useState({});
  const entries = useMemo(() => searchIndex && addLineKeys(parsePartList(searchIndex, text)), [searchIndex, text]);
  const lines = useMemo(
    () => entries?.map((entry) => ({ ...entry, ...changesByKey[entry.key] })) ?? null,
    [entries, changesByKey],
  );
  const changeLine = useCallback(
    (key, changes) => setChangesByKey((current) => ({ ...current, [key]: { ...current[key], ...changes } })),
    [],
  );

  return { lines, changeLine };
}
