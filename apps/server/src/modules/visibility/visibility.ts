import { raw, sql, type Sql } from '../../db/sql';

/*
 * The one visibility rule, as SQL conditions. Every list, look-up, file and event filters with
 * these. `viewer` is an id, or an expression such as a column. The other arguments are the aliases
 * of tables in the calling query; `author` is always a row of `users`.
 */
type ViewerId = string | Sql;

export function isBlockedWith(viewer: ViewerId, otherId: Sql): Sql {
  return sql`(exists (select from blocks where blocker_id = ${viewer} and blocked_id = ${otherId})
    or exists (select from blocks where blocked_id = ${viewer} and blocker_id = ${otherId}))`;
}

export function isFollowing(follower: ViewerId, followee: ViewerId): Sql {
  return sql`exists (select from follows
    where follower_id = ${follower} and followee_id = ${followee} and accepted)`;
}

/** What a lifter reports disappears for them. */
export function hasReported(viewer: ViewerId, targetType: string, targetId: Sql): Sql {
  return sql`exists (select from reports
    where reporter_id = ${viewer} and target_type = ${targetType} and target_id = ${targetId})`;
}

/** Unlike a post, a whole lifter comes back once a moderator has dismissed the report. */
function awaitsReportBy(viewer: ViewerId, lifterId: Sql): Sql {
  return sql`exists (select from reports where reporter_id = ${viewer}
    and target_type = 'user' and target_id = ${lifterId} and status = 'open')`;
}

/** The lifter's handle, name and avatar. */
export function seesLifter(viewer: ViewerId, author: string): Sql {
  const u = raw(author);
  return sql`(${u}.deleted_at is null and (${u}.id = ${viewer} or (
    ${u}.handle is not null and not ${u}.banned and not ${isBlockedWith(viewer, sql`${u}.id`)}
    and not ${awaitsReportBy(viewer, sql`${u}.id`)})))`;
}

/** What the lifter shares: profile figures, workouts and posts. */
export function seesContentOf(viewer: ViewerId, author: string): Sql {
  const u = raw(author);
  return sql`(${seesLifter(viewer, author)} and (
    ${u}.id = ${viewer} or ${u}.privacy = 'public' or ${isFollowing(viewer, sql`${u}.id`)}))`;
}

export function seesWorkout(viewer: ViewerId, workout: string, author: string): Sql {
  const w = raw(workout);
  return sql`(not ${w}.deleted and (${w}.shared or ${w}.user_id = ${viewer})
    and ${seesContentOf(viewer, author)})`;
}

/** Given that the viewer sees its author's content. A hidden post stays visible to its author. */
export function isPostShownTo(viewer: ViewerId, post: string): Sql {
  const p = raw(post);
  return sql`(not ${p}.deleted and (not ${p}.hidden or ${p}.user_id = ${viewer})
    and not ${hasReported(viewer, 'post', sql`${p}.id`)})`;
}

export function seesPost(viewer: ViewerId, post: string, author: string): Sql {
  return sql`(${isPostShownTo(viewer, post)} and ${seesContentOf(viewer, author)})`;
}

/** Given that the viewer sees what it is about. A followers-only lifter's comments show to all. */
export function seesComment(viewer: ViewerId, comment: string, author: string): Sql {
  const c = raw(comment);
  return sql`((not ${c}.hidden or ${c}.user_id = ${viewer})
    and ${seesLifter(viewer, author)} and not ${hasReported(viewer, 'comment', sql`${c}.id`)})`;
}

/** In the Library. What is built in has no author, so `author` comes from a left join. */
export function seesPublicTemplate(viewer: ViewerId, template: string, author: string): Sql {
  const t = raw(template);
  return sql`(${t}.public and not ${t}.hidden
    and (${t}.owner_id is null or ${seesContentOf(viewer, author)})
    and not ${hasReported(viewer, 'template', sql`${t}.id`)})`;
}

/** The template in a message, or null while a moderator keeps its source hidden. */
export function carriedTemplate(message: string): Sql {
  const m = raw(message);
  return sql`(case when (select hidden from templates where id = ${m}.template_id) is not true
    then ${m}.template end)`;
}
