// Writes the currency table, its countries and the flag imports. Run it when ISO 4217 changes.
import { writeFileSync } from 'node:fs';

import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

const FUNDS = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'];
/** Shared by several countries. Their first two letters would name other places' flags. */
const REGIONAL = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];
/** Former names, by which a search for one place would find another's money. */
const MISLEADING_ALIAS = /^(British|Dutch|East|French|Gold|Northern|Portuguese|South|Spanish)/;

const table = Object.entries(currencies)
  .filter(([code, { withdrawn }]) => !withdrawn && !FUNDS.includes(code))
  .filter(([code]) => !code.startsWith('X') || REGIONAL.includes(code))
  .map(([code, { name, decimals }]) => ({
    code,
    name,
    flag: REGIONAL.includes(code) ? '' : code.slice(0, 2),
    decimals,
  }))
  .sort((one, other) => one.code.localeCompare(other.code));

// The package lists a country's everyday currency first, and search relies on that order.
const countryCurrencies = Object.fromEntries(
  Object.values(countries).flatMap(({ name, alias = [], currency }) => {
    const codes = currency.filter((used) => table.some(({ code }) => code === used));
    const names = [
      name,
      name.replace(/^Saint /, 'St '),
      ...alias.filter((other) => !MISLEADING_ALIAS.test(other)),
    ];
    return codes.length > 0 ? names.map((each) => [each, codes]) : [];
  })
);
const flags = table.map(({ flag }) => flag).filter(Boolean);

writeFileSync('src/services/currencies/currencyTable.json', JSON.stringify(table));
writeFileSync('src/services/currencies/countryCurrencies.json', JSON.stringify(countryCurrencies));
writeFileSync(
  'src/services/currencies/flagArt.ts',
  `// Written by \`npm run currencies:update\`. One import a flag, since Metro drops no unused code.
  ${flags.map((flag) => `import ${flag} from 'country-flag-icons/string/3x2/${flag}';`).join('\n')}

  // prettier-ignore
  export const FLAG_ART: Record<string, string> = {
${flags.join(', ').replace(/(.{1,96})(?: |$)/g, '  $1\n')}};`
);
console.log(`${table.length} currencies`);
