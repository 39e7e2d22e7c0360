import { useEffect, useState } from 'react';
import { LIMITS } from '../services/api/generated/limits';

const DEBOUNCE_MS = 250;

interface DebouncedSearch {
  /** The trimmed text, once it has not changed for DEBOUNCE_MS. */
  search: string;
  searchFieldProps: { value: string; maxLength: number; onChangeText(text: string): void };
}

/** The state of a SearchField whose text is sent to the server. */
export function useDebouncedSearch(): DebouncedSearch {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const trimmedText = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return {
    search,
    searchFieldProps: { value: text, maxLength: LIMITS.nameLength, onChangeText: setText },
  };
}
