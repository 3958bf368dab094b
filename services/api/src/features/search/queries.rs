use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{PeopleFilter, PersonResult, SearchCursor, Suggestion};
use crate::domain::{Category, CountryCode, MemberType};

const SUGGESTION_COUNT: i32 = 20;

pub async fn search_people(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &PeopleFilter,
    after: SearchCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<PersonResult>> {
    sqlx::query_as!(
        PersonResult,
        r#"SELECT network_member AS "member!: _", country AS "country!: _", tier AS "tier!",
                  ARRAY(
                      SELECT shared_trait FROM list_shared_traits($1, member_id)
                      WHERE kind IN ('employer', 'school') AND coalesce($7, $8) IS NOT NULL
                  ) AS "reasons!: _"
           FROM search_members($1, $3, build_member_filter($4, $5, $6, $7, $8), $9, $10, $11),
               find_network_member($1, member_id, $2)
           ORDER BY tier, member_id"#,
        viewer_id,
        now,
        omit_blank(filter.q.as_deref()),
        filter.category as Option<Category>,
        filter.country.as_ref().map(CountryCode::as_str),
        filter.member_type as Option<MemberType>,
        omit_blank(filter.employer.as_deref()),
        omit_blank(filter.school.as_deref()),
        after.tier,
        after.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_suggestions(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Suggestion>> {
    sqlx::query_as!(
        Suggestion,
        r#"SELECT network_member AS "member!: _", score AS "score!",
                  ARRAY(SELECT shared_trait FROM list_shared_traits($1, member_id)) AS "reasons!: _"
           FROM score_suggestions($1, $3), find_network_member($1, member_id, $2)
           ORDER BY score DESC, member_id"#,
        viewer_id,
        now,
        SUGGESTION_COUNT,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_incoming_requests(
    connection: &mut PgConnection,
    viewer_id: Uuid,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        r#"SELECT count(*)::integer AS "count!"
           FROM connections JOIN list_visible_profiles($1) ON user_id = requester_id
           WHERE addressee_id = $1 AND status = 'pending'"#,
        viewer_id,
    )
    .fetch_one(connection)
    .await
}

fn omit_blank(text: Option<&str>) -> Option<&str> {
    text.filter(|text| !text.trim().is_empty())
}
