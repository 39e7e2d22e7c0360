import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type { AssistantMessage, Exchange } from './assistant.schemas.ts';

const MESSAGE_COLUMNS = `id, car_id AS "carId", role, text, suggestions, created_at AS "createdAt"`;

/** Everything about a car that the AI provider receives. Prices and notes are left out. */
export interface BuildSheet {
  year: number;
  make: string;
  model: string;
  trim: string | null;
  bodyStyle: string;
  mods: { name: string; category: string; date: string }[];
  wishlist: { name: string; category: string }[];
}

export async function selectBuildSheet(
  db: Queryable,
  carId: string,
  maxPartCount: number,
): Promise<BuildSheet | undefined> {
  const { rows } = await db.query<BuildSheet>(
    `SELECT year, make, model, trim, body_style AS "bodyStyle",
            ARRAY(SELECT json_build_object('name', name, 'category', category, 'date', date)
                  FROM mods WHERE car_id = $1 ORDER BY date DESC, id DESC LIMIT $2) AS mods,
            ARRAY(SELECT json_build_object('name', name, 'category', category)
                  FROM wish_items WHERE car_id = $1 ORDER BY updated_at DESC LIMIT $2) AS wishlist
     FROM cars WHERE id = $1`,
    [carId, maxPartCount],
  );
  return rows[0];
}

/** Newest first. */
export async function selectMessages(
  db: Queryable,
  carId: string,
  query: PageQuery,
): Promise<Page<AssistantMessage>> {
  const { rows } = await db.query<AssistantMessage>(
    `SELECT ${MESSAGE_COLUMNS} FROM assistant_messages
     WHERE car_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [carId, ...getPageParameters(query)],
  );
  return createPage(rows, query, message => ({ at: message.createdAt, id: message.id }));
}

export async function selectExchange(
  db: Queryable,
  carId: string,
  questionId: string,
): Promise<Exchange | undefined> {
  const { rows } = await db.query<AssistantMessage>(
    `SELECT ${MESSAGE_COLUMNS} FROM assistant_messages
     WHERE car_id = $1 AND (id = $2 OR question_id = $2)
     ORDER BY created_at`,
    [carId, questionId],
  );
  const [question, reply] = rows;
  return question && reply && { question, reply };
}

/** Dates the message at least 1 ms after the car's previous one, so that a reply sorts after its question. */
export async function insertMessage(
  db: Queryable,
  message: AssistantMessage & { questionId?: string },
): Promise<AssistantMessage> {
  const result = await db.query<AssistantMessage>(
    `INSERT INTO assistant_messages (id, car_id, role, question_id, text, suggestions, created_at)
     SELECT $1, $2, $3, $4, $5, $6, greatest($7, max(created_at) + interval '1 ms')
     FROM assistant_messages WHERE car_id = $2
     RETURNING ${MESSAGE_COLUMNS}`,
    [
      message.id,
      message.carId,
      message.role,
      message.questionId,
      message.text,
      JSON.stringify(message.suggestions),
      message.createdAt,
    ],
  );
  return getOnlyRow(result);
}

export async function deleteMessages(db: Queryable, carId: string): Promise<void> {
  await db.query('DELETE FROM assistant_messages WHERE car_id = $1', [carId]);
}

export async function selectHasConsented(db: Queryable, userId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM users WHERE id = $1 AND assistant_consented_at IS NOT NULL',
    [userId],
  );
  return rowCount === 1;
}

export async function updateConsent(
  db: Queryable,
  userId: string,
  consentedAt: Date | null,
): Promise<void> {
  await db.query('UPDATE users SET assistant_consented_at = $2 WHERE id = $1', [
    userId,
    consentedAt,
  ]);
}
