import { createContext, use, useState, type ReactNode } from 'react';

interface SearchQuery {
  /** Null while the search is closed. */
  query: string | null;
  setQuery(query: string): void;
}

const SearchQueryContext = createContext<SearchQuery | null>(null);

/** Holds the search's text, so that a keystroke renders neither the frame nor the scope. */
export function SearchQueryProvider({
  isOpen,
  children,
}: {
  isOpen: boolean;
  children: ReactNode;
}) {
  const [text, setText] = useState('');
  if (!isOpen && text !== '') setText('');
  return (
    <SearchQueryContext value={{ query: isOpen ? text : null, setQuery: setText }}>
      {children}
    </SearchQueryContext>
  );
}

export function useSearchQuery(): SearchQuery {
  const searchQuery = use(SearchQueryContext);
  if (!searchQuery) throw new Error('useSearchQuery must be called inside a SearchQueryProvider');
  return searchQuery;
}
