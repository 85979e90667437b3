import { expect, it } from 'vitest';

import { normalizeWebsite } from './website.js';

it.each([
  ['example.com', 'https://example.com'],
  ['www.example.co.in/about?page=1', 'https://www.example.co.in/about?page=1'],
  ['example.com:8443', 'https://example.com:8443'],
  ['http://example.com', 'http://example.com'],
  ['HTTPS://Example.com', 'https://Example.com'],
  ['उदाहरण.भारत', 'https://उदाहरण.भारत'],
])('normalises %s to %s', (text, expected) => {
  expect(normalizeWebsite(text)).toBe(expected);
});

it.each([
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  'ftp://example.com',
  'mailto:asha@example.com',
  'tel:9822012345',
  'data:text/html,hello',
  'asha@example.com',
  '//example.com',
  'https://',
  'my shop.com',
  'example',
])('refuses %s', (text) => {
  expect(normalizeWebsite(text)).toBeUndefined();
});
