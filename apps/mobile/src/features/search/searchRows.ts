import type { SearchResult } from '../../api/generated';

/** A result, or the title of a kind's section. A title has none of a result's entities. */
export interface SearchRow extends SearchResult {
  id: string;
}

function getResultEntity(result: SearchResult) {
  return result.contribution ?? result.person ?? result.community ?? result.liveSession;
}

/** With `hasSections`, inserts a title before each kind. The server groups `results` by kind. */
export function buildSearchRows(results: SearchResult[], hasSections: boolean): SearchRow[] {
  return results.flatMap((result, index) => {
    const entity = getResultEntity(result);
    if (!entity) return [];
    const { kind } = result;
    const row = { ...result, id: entity.id };
    const startsSection = hasSections && kind !== results[index - 1]?.kind;
    return startsSection ? [{ id: kind, kind }, row] : [row];
  });
}

export function getSearchRowType(row: SearchRow): string {
  return getResultEntity(row) ? (row.contribution?.type ?? row.kind) : 'sectionTitle';
}
