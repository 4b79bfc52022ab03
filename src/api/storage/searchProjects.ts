import Fuse from 'fuse.js';

import type { ProjectSummary } from './projectSummary';

/** About one character in three of a word may be wrong. */
const FUSE_OPTIONS = { threshold: 0.34, ignoreLocation: true, shouldSort: false };

interface Candidate<T> {
  project: T;
  words: string[];
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/\s+/)
    .filter(Boolean);
}

/** Near matches count only when no candidate contains `queryWord` as typed. */
function filterByWord<T>(candidates: Candidate<T>[], queryWord: string): Candidate<T>[] {
  const vocabulary = [...new Set(candidates.flatMap(({ words }) => words))];
  const exactWords = vocabulary.filter((word) => word.includes(queryWord));
  const matchedWords = new Set(
    exactWords.length > 0
      ? exactWords
      : new Fuse(vocabulary, FUSE_OPTIONS).search(queryWord).map(({ item }) => item),
  );
  return candidates.filter(({ words }) => words.some((word) => matchedWords.has(word)));
}

/** The projects whose name or client matches every word of `query`, ignoring case and accents. */
export function searchProjects<T extends ProjectSummary>(
  projects: readonly T[],
  query: string,
): readonly T[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return projects;
  const candidates = projects.map((project) => ({
    project,
    words: splitWords(`${project.name} ${project.clientName}`),
  }));
  return queryWords.reduce(filterByWord, candidates).map(({ project }) => project);
}
