import { z } from 'zod';

const CURSOR_FORMAT = /^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A keyset pagination cursor: the sort timestamp and the id of a page's last row. */
export function formatCursor(sortTime, id) {
  return `${sortTime.getTime()}_${id}`;
}

function parseCursor(text) {
  const [timestampMs, id] = text.split('_');
  return { sortTime: new Date(Number(timestampMs)), id };
}

export const cursorSchema = z
  .string()
  .refine((text) => CURSOR_FORMAT.test(text), 'Reload the list and try again.')
  .transform(parseCursor);
