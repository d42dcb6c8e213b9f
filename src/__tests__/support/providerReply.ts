import bundled from '../../../assets/bundled-rates.json';

/** A reply in the provider's form, dated today unless told otherwise, with 0.92 EUR to the dollar. */
export function providerReply(rates = {}, date = new Date().toISOString().slice(0, 10)) {
  return Object.entries({ ...bundled.rates, EUR: 0.92, ...rates }).map(([quote, rate]) => ({
    date,
    base: 'USD',
    quote,
    rate,
  }));
}
