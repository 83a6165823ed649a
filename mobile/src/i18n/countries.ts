import type { Locale } from '@/api/generated/api.schemas';
import { buildTurkishSortKey, sortByKey } from '@/utils/collation';
import { buildSearchText, foldText, matchesSearchTerms, splitSearchTerms } from '@/utils/search';

import { COUNTRY_NAMES } from './generated/countryNames';

/** Everyday names that staff search for and that CLDR does not list. */
const SEARCH_ALIASES: Record<string, string> = {
  AE: 'UAE BAE Dubai',
  CZ: 'Czech Republic Çek Cumhuriyeti',
  GB: 'UK Britain England Scotland Wales İngiltere İskoçya Galler',
  TR: 'Turkey',
  US: 'USA America ABD',
};

/** country is an ISO 3166-1 alpha-2 code. The API also accepts free text, which is shown as it is. */
export function getCountryName(country: string, locale: Locale): string {
  return COUNTRY_NAMES[country]?.[locale] ?? country;
}

/** Return the codes whose name matches query in either language. Names that start with it lead. */
export function searchCountries(query: string, locale: Locale): string[] {
  const terms = splitSearchTerms(query);
  const buildSortKey = locale === 'tr' ? buildTurkishSortKey : foldText;
  const codes = Object.entries(COUNTRY_NAMES)
    .filter(([code, { en, tr }]) =>
      matchesSearchTerms(buildSearchText(en, tr, SEARCH_ALIASES[code]), terms),
    )
    .map(([code]) => code);
  return sortByKey(codes, (code) => {
    const name = getCountryName(code, locale);
    const rank = foldText(name).startsWith(terms.join(' ')) ? 0 : 1;
    return rank + buildSortKey(name);
  });
}
