import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

export interface SearchText {
  text: string;
  /** The value to send to the server. */
  debouncedText: string;
  setText(text: string): void;
}

export function useSearchText(initialText = ''): SearchText {
  const [text, setText] = useState(initialText);
  return { text, debouncedText: useDebouncedValue(text.trim()), setText };
}
