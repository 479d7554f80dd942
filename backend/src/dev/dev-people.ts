import { and, inArray } from 'drizzle-orm';
import { users } from '../db/schema/users';
import type { Feature } from '../features/feature';
import { route } from '../routes/route';
import { personColumns } from '../services/people/person-columns';
import { inGoodStanding } from '../services/visibility/policy';
import { emailOf, LEADS } from './demo/cast';

/** Lists the demo's leads for the sign-in screen. Without the demo there are none. */
export const devPeople: Feature = {
  routes: [
    route('GET /dev/people', async ({ context }) => {
      const leads = Object.values(LEADS).map((lead) => ({ email: emailOf(lead), role: lead.role }));
      const accounts = await context.db
        .select({ email: users.email, person: personColumns })
        .from(users)
        .where(
          and(
            inArray(
              users.email,
              leads.map(({ email }) => email),
            ),
            inGoodStanding(users),
          ),
        );
      const items = leads.flatMap((lead) =>
        accounts
          .filter(({ email }) => email === lead.email)
          .map(({ person }) => ({ ...lead, person })),
      );
      return { items, nextCursor: null };
    }),
  ],
};
