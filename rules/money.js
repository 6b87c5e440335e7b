/** Formats non-negative integer cents as "1234.50". */
export function formatDecimalDollars(cents) {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Formats integer cents as "$1,234.50". */
export function formatCents(cents) {
  const groupedDollars = formatDecimalDollars(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}$${groupedDollars}`;
}
