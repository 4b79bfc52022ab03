export interface DeckingLayout {
  sectionId: string;
  rowCount: number;
}
