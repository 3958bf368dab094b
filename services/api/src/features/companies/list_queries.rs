use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CompanyCursor, CompanyOverview, CompanySearch};
use crate::domain::{Category, CountryCode};

pub struct RankedCompany {
    /// Lower comes first.
    pub rank: i32,
    pub overview: CompanyOverview,
}

pub struct CompanyPageRequest {
    pub viewer_id: Uuid,
    pub now: DateTime<Utc>,
    pub after: CompanyCursor,
    pub row_limit: i64,
}

pub async fn list_all_companies(
    connection: &mut PgConnection,
    request: &CompanyPageRequest,
    filter: &CompanySearch,
) -> sqlx::Result<Vec<RankedCompany>> {
    sqlx::query_as!(
        RankedCompany,
        r#"SELECT -verified::integer AS "rank!", overview AS "overview!: _"
           FROM list_visible_companies($1) AS company, build_company_overview($1, company, $2)
           WHERE (-verified::integer, name, id) > ($3, $4, $5)
             AND ($7::category IS NULL OR category = $7) AND ($8::text IS NULL OR country = $8)
           ORDER BY -verified::integer, name, id LIMIT $6"#,
        request.viewer_id,
        request.now,
        request.after.rank,
        request.after.name,
        request.after.id,
        request.row_limit,
        filter.category as Option<Category>,
        filter.country.as_ref().map(CountryCode::as_str),
    )
    .fetch_all(connection)
    .await
}

/// Among equally good matches, verified companies come first.
pub async fn search_companies(
    connection: &mut PgConnection,
    request: &CompanyPageRequest,
    search_text: &str,
    filter: &CompanySearch,
) -> sqlx::Result<Vec<RankedCompany>> {
    sqlx::query_as!(
        RankedCompany,
        r#"SELECT rank AS "rank!", overview AS "overview!: _"
           FROM build_search_query($7) AS search, list_visible_companies($1) AS company,
               build_company_overview($1, company, $2), LATERAL (
                   SELECT -2 * rank_search_match(search_vector, search) - verified::integer AS rank
               ) AS ranking
           WHERE search_vector @@ search.expanded AND (rank, name, id) > ($3, $4, $5)
             AND ($8::category IS NULL OR category = $8) AND ($9::text IS NULL OR country = $9)
           ORDER BY rank, name, id LIMIT $6"#,
        request.viewer_id,
        request.now,
        request.after.rank,
        request.after.name,
        request.after.id,
        request.row_limit,
        search_text,
        filter.category as Option<Category>,
        filter.country.as_ref().map(CountryCode::as_str),
    )
    .fetch_all(connection)
    .await
}

pub async fn list_administered_companies(
    connection: &mut PgConnection,
    request: &CompanyPageRequest,
) -> sqlx::Result<Vec<RankedCompany>> {
    sqlx::query_as!(
        RankedCompany,
        r#"SELECT 0 AS "rank!", overview AS "overview!: _"
           FROM companies AS company, build_company_overview($1, company, $2)
           WHERE id IN (SELECT company_id FROM company_admins WHERE user_id = $1)
             AND (name, id) > ($3, $4)
           ORDER BY name, id LIMIT $5"#,
        request.viewer_id,
        request.now,
        request.after.name,
        request.after.id,
        request.row_limit,
    )
    .fetch_all(connection)
    .await
}
