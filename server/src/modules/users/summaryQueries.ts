import { sql, type RawBuilder } from 'kysely';
import type { UserSummary } from './schemas.ts';

/** A subselect of what anyone may see of the user in the column `userIdRef`, as one JSON value. */
export function selectUserSummary(userIdRef: string): RawBuilder<UserSummary> {
  // Unlike a float, numeric rounds half up exactly.
  return sql`(
    SELECT json_build_object(
      'id', summary_user.id,
      'displayName', coalesce(summary_user.display_name, 'Former user'),
      'photoUrl', '/photos/' || summary_user.photo_id,
      'ratingAvg', round(summary_user.rating_sum::numeric / greatest(summary_user.rating_count, 1), 1),
      'ratingCount', summary_user.rating_count,
      'jobsCompleted', summary_user.jobs_completed,
      'paidAsAgreedCount', summary_user.paid_as_agreed_count,
      'payAnswerCount', summary_user.pay_answer_count,
      'isDeleted', summary_user.deleted_at IS NOT NULL
    )
    FROM users AS summary_user
    WHERE summary_user.id = ${sql.ref(userIdRef)}
  )`;
}
