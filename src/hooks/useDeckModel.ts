import type { DeckModel } from '../api/model/deckModel';
import { DeckModelContext } from '../context/projectContexts';
import { useRequiredContext } from '../context/useRequiredContext';

export function useDeckModel(): DeckModel {
  return useRequiredContext(DeckModelContext, 'ProjectProvider');
}
