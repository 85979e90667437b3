// An amount field holds ungrouped text, such as "250000.5", and shows it as "₹2,50,000.5" or "2,50,000.5".
import { groupDigits } from './text';

const DECORATION_PATTERN = /₹|\brs\.?|\binr|\/-|[,\s]/gi;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function groupAmountInput(amount: string): string {
  return amount.replace(/^\d+/, groupDigits);
}

export function formatAmountInput(amount: string): string {
  return `₹${groupAmountInput(amount)}`;
}

/**
 * The field's value after an edit changed the text of `previousAmount` to `text`. What is not an amount, such as
 * a third decimal or a pasted word, is kept for the form's schema to refuse: dropping it would change the number.
 * Leading zeros stay too, so that the first digit of 5,00,000 can be replaced.
 */
export function parseAmountInput(text: string, previousAmount = ''): string {
  return extendCommaDeletion(text.replace(/^₹/, ''), groupAmountInput(previousAmount))
    .replace(DECORATION_PATTERN, '')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/^\./, '0.');
}

/** The field's value for an amount from the API, whose ".00" would be in the way of an edit. */
export function toAmountInput(amountInr: string): string {
  return amountInr.replace(/\.00$/, '');
}

/** Backspace over a comma also deletes the digit before it. Otherwise regrouping would undo the key press. */
function extendCommaDeletion(text: string, previousText: string): string {
  const commaIndex = [...previousText].findIndex(
    (character, index) => character === ',' && text === previousText.slice(0, index) + previousText.slice(index + 1),
  );
  return commaIndex === -1 ? text : text.slice(0, commaIndex - 1) + text.slice(commaIndex);
}
