import { containsSearch, matchesSearch } from './search';

describe('matchesSearch', () => {
  const texts = ['Renée D’Souza', 'Bakery & Co-op', 'देशपांडे ज्वेलर्स'];

  it.each(['', 'BAKE', 'dsouza renee', "d'sou", 'souza', 'op', 'ज्वेल'])('accepts "%s"', (search) => {
    expect(matchesSearch(search, texts)).toBe(true);
  });

  it.each(['ouza', 'पांडे', 'renee nair'])('rejects "%s"', (search) => {
    expect(matchesSearch(search, texts)).toBe(false);
  });
});

describe('containsSearch', () => {
  it('finds part of a phone number', () => {
    expect(containsSearch('90000 00741', ['Dev Patel', null, '+919000000741'])).toBe(true);
  });
});
