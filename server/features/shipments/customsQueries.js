import { foldText } from '@parcelwren/rules/text';
import { queryRow, queryRows } from '../../db/queries.js';

export const CUSTOMS_ITEM_COLUMNS =
  'description, hs_code, quantity, value_cents, weight_oz, origin_country';

export async function insertCustomsForm(database, { userId, shipmentId, customs }) {
  const form = await queryRow(
    database,
    `insert into customs_forms (shipment_id, contents_type, non_delivery, itn)
     values ($1, $2, $3, $4) returning id`,
    [shipmentId, customs.contents_type, customs.non_delivery, customs.itn],
  );
  const items = customs.items.map((item, index) => ({
    ...item,
    item_index: index,
    search_text: foldText(item.description),
  }));
  await database.query(
    `insert into customs_items (user_id, form_id, item_index, search_text, ${CUSTOMS_ITEM_COLUMNS})
     select $1, $2, item_index, search_text, ${CUSTOMS_ITEM_COLUMNS}
     from jsonb_populate_recordset(null::customs_items, $3)`,
    [userId, form.id, JSON.stringify(items)],
  );
}

/** Counts a purchased shipment's items in the user's history, where the latest details win. */
export async function recordCustomsHistory(database, shipmentId) {
  await database.query(
    `insert into customs_items (user_id, times_used, search_text, ${CUSTOMS_ITEM_COLUMNS})
     select distinct on (search_text) user_id, 1, search_text, ${CUSTOMS_ITEM_COLUMNS}
     from customs_items join customs_forms on customs_forms.id = form_id
     where shipment_id = $1 order by search_text
     on conflict (user_id, search_text) where form_id is null do update set
       times_used = customs_items.times_used + 1,
       description = excluded.description,
       hs_code = excluded.hs_code,
       value_cents = excluded.value_cents,
       weight_oz = excluded.weight_oz,
       origin_country = excluded.origin_country`,
    [shipmentId],
  );
}

/** @param {string[]} options.terms Folded terms, all of which must occur in the description. */
export function searchCustomsHistory(database, { userId, terms, limit }) {
  return queryRows(
    database,
    `select description, hs_code, value_cents, weight_oz, origin_country, times_used
     from customs_items
     where user_id = $1 and form_id is null
       and not exists (select from unnest($2::text[]) term where strpos(search_text, term) = 0)
     order by times_used desc, search_text limit $3`,
    [userId, terms, limit],
  );
}
