import { useCallback, useEffect, useMemo, useState } from 'react';

import { parsePartListInTimeSlices } from './parsing/parsePartList';
import { useSearchIndex } from '../../components/parts/useSearchIndex';
import { useServices } from '../../contexts/ServicesContext';

/** A line's `key` is its text and occurrence, so that a choice survives an edit of other lines. */
function addLineKeys(entries) {
  const occurrenceCounts = new Map();
  return entries.map((entry) => {
    const occurrence = occurrenceCounts.get(entry.text) ?? 0;
    occurrenceCounts.set(entry.text, occurrence + 1);
    return { ...entry, key: `${occurrence} ${entry.text}` };
  });
}

/** Returns the entries of `text`, or null while it is being parsed. */
function useEntries(text) {
  const { scheduler } = useServices();
  const searchIndex = useSearchIndex();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (searchIndex) {
      parsePartListInTimeSlices(searchIndex, text, scheduler).then(
        (entries) => isCurrent && setResult({ text, entries: addLineKeys(entries) }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [searchIndex, text, scheduler]);

  return result?.text === text ? result.entries : null;
}

/**
 * Returns the `lines` of `text`, which are null until it is parsed.
 * `changeLine(key, changes)` overrides what was read from a line.
 */
export function usePastedLines(text) {
  const entries = useEntries(text);
  const [changesByKey, setChangesByKey] = useState({});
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
