import {eq} from 'drizzle-orm';
import type {Queryable} from '../database/client.js';
import {users} from '../database/tables/accounts.js';

type User = Pick<typeof users.$inferSelect, 'id' | 'locale' | 'passwordHash'>;

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<User | undefined> {
  const [user] = await database
    .select({
      id: users.id,
      locale: users.locale,
      passwordHash: users.passwordHash,
    })
    .from(users)
    .where(eq(users.email, email));
  return user;
}
