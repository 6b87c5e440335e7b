/** Formats integer cents as "$1,234.50". */
export function formatCents(cents) {
  const absoluteCents = Math.abs(cents);
  const dollars = Math.floor(absoluteCents / 100).toLocaleString('en-US');
  return `${cents < 0 ? '−' : ''}$${dollars}.${String(absoluteCents % 100).padStart(2, '0')}`;
}
