import { original as getBaseState } from 'immer';
import { useEffect, useMemo, useState } from 'react';

import type { Check } from '../api/model/checks/check';
import {
  applySuggestion,
  findSuggestions,
  type ModeledProject,
} from '../api/suggestions/findSuggestions';
import { priceSuggestions, type PricedSuggestion } from '../api/suggestions/priceSuggestions';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';

/** How long the list waits for prices, so that it usually appears already sorted by them. */
const PRICING_TIMEOUT_MS = 600;

interface SearchResult {
  /** In the order in which they were first shown. Undefined while the search runs. */
  suggestions?: ModeledProject[];
  /** Cheapest first. Undefined while they are being priced. */
  pricedSuggestions?: PricedSuggestion[];
  hasFailed?: boolean;
}

export interface SuggestionSearch extends SearchResult {
  original: ModeledProject;
  /** Does nothing if the project has changed since the search. */
  acceptSuggestion: (suggestion: ModeledProject) => void;
}

async function runSearch(
  original: ModeledProject,
  check: Check,
  signal: AbortSignal,
  reportResult: (result: SearchResult) => void,
): Promise<void> {
  const unsorted = await findSuggestions(original, check, signal);
  let hasTimedOut = false;
  const timeout = setTimeout(() => {
    hasTimedOut = true;
    reportResult({ suggestions: unsorted });
  }, PRICING_TIMEOUT_MS);
  try {
    const pricedSuggestions = await priceSuggestions(original, unsorted, signal);
    reportResult({ suggestions: hasTimedOut ? unsorted : pricedSuggestions, pricedSuggestions });
  } finally {
    clearTimeout(timeout);
  }
}

/** The fixes for one check of the open project. Any edit restarts the search. */
export function useSuggestions(check: Check): SuggestionSearch {
  const { project, editProject } = useProject();
  const model = useDeckModel();
  const request = useMemo(() => ({ original: { project, model }, check }), [project, model, check]);
  const [latest, setLatest] = useState<{ request: typeof request; result: SearchResult }>();

  useEffect(() => {
    const controller = new AbortController();
    function reportResult(result: SearchResult): void {
      if (!controller.signal.aborted) setLatest({ request, result });
    }
    // Deferred, so that the check is drawn before the first model is rebuilt.
    const timeout = setTimeout(() => {
      runSearch(request.original, request.check, controller.signal, reportResult).catch(() =>
        reportResult({ hasFailed: true }),
      );
    });
    return () => {
      controller.abort();
      clearTimeout(timeout);
    };
  }, [request]);

  function acceptSuggestion(suggestion: ModeledProject): void {
    editProject((draft) => {
      // A press can follow another edit with no render between, and would overwrite that edit.
      if (getBaseState(draft) === project) applySuggestion(suggestion)(draft);
    });
  }

  return {
    ...(latest?.request === request && latest.result),
    original: request.original,
    acceptSuggestion,
  };
}
