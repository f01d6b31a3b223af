export const CREDIT_GROUPS = ['components', 'trainingData', 'packages'] as const;

export interface Credit {
  name: string;
  authors?: string;
  /** The licence's short name. */
  licence: string;
  /** The licence in full, with a blank line between paragraphs. */
  text?: string;
}

/** The content of assets/bundled/credits.json, which `npm run generate:credits` writes. */
export type Credits = Record<(typeof CREDIT_GROUPS)[number], Credit[]>;
