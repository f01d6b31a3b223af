import Fuse from 'fuse.js';
import type { ProjectSummary } from '../../model/projectSummary';

export const SORT_ORDERS = ['newest', 'oldest', 'title', 'duration'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Tolerates about one typing error in four characters. */
const MATCH_THRESHOLD = 0.3;

const titleCollator = new Intl.Collator(undefined, { numeric: true });

const COMPARATORS: Record<SortOrder, (left: ProjectSummary, right: ProjectSummary) => number> = {
  newest: (left, right) => right.updatedAt - left.updatedAt,
  oldest: (left, right) => left.updatedAt - right.updatedAt,
  title: (left, right) => titleCollator.compare(left.title, right.title),
  duration: (left, right) => right.thumbnail.durationSec - left.thumbnail.durationSec,
};

/** Returns the projects that match `query`, best match first, or all of them in `sortOrder`. */
export function arrangeProjects(
  projects: ProjectSummary[],
  query: string,
  sortOrder: SortOrder,
): ProjectSummary[] {
  const sortedProjects = [...projects].sort(COMPARATORS[sortOrder]);
  if (!query.trim()) return sortedProjects;
  const index = new Fuse(sortedProjects, {
    keys: ['title'],
    threshold: MATCH_THRESHOLD,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(query.trim()).map(result => result.item);
}
