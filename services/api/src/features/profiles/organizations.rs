//! Employer and school names to suggest while a member types one.

use actix_web::{HttpResponse, get, web};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::rules;
use crate::{
    domain::MediaUrl,
    http::{ApiResult, Member, Page, ValidQuery},
    state::AppState,
};

const MAX_COMPANY_NAMES: i64 = 3;
const MAX_ENTERED_NAMES: i64 = 5;
/// Popularity is counted among this many matching entries, which bounds the cost of a short prefix.
const SAMPLE_SIZE: i64 = 500;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrganizationNameQuery {
    /// Each word matches the beginning of a word of the name.
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    q: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrganizationName {
    name: String,
    /// Set if the name is that of a company page.
    #[schema(required)]
    company_id: Option<Uuid>,
    #[schema(required)]
    logo_url: Option<MediaUrl>,
}

#[derive(PartialEq)]
enum OrganizationKind {
    Employer,
    School,
}

/// Lists matching company pages, then the employers that members have entered most often.
#[utoipa::path(params(OrganizationNameQuery), responses((status = 200, body = Page<OrganizationName>)))]
#[get("/employers")]
pub async fn list_employer_names(
    member: Member,
    state: web::Data<AppState>,
    query: ValidQuery<OrganizationNameQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let company_names = list_company_names(&mut connection, &query.q).await?;
    let entered_names = list_entered_names(
        &mut connection,
        member.id,
        OrganizationKind::Employer,
        &query.q,
    )
    .await?;
    let mut items: Vec<OrganizationName> = Vec::new();
    for candidate in company_names.into_iter().chain(entered_names) {
        if !items
            .iter()
            .any(|item| rules::matches_text(&candidate.name, &item.name))
        {
            items.push(candidate);
        }
    }
    Ok(HttpResponse::Ok().json(Page {
        items,
        next_cursor: None,
    }))
}

/// Lists the matching schools that members have entered most often.
#[utoipa::path(params(OrganizationNameQuery), responses((status = 200, body = Page<OrganizationName>)))]
#[get("/schools")]
pub async fn list_school_names(
    member: Member,
    state: web::Data<AppState>,
    query: ValidQuery<OrganizationNameQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let items = list_entered_names(
        &mut connection,
        member.id,
        OrganizationKind::School,
        &query.q,
    )
    .await?;
    Ok(HttpResponse::Ok().json(Page {
        items,
        next_cursor: None,
    }))
}

async fn list_company_names(
    connection: &mut PgConnection,
    typed_text: &str,
) -> sqlx::Result<Vec<OrganizationName>> {
    sqlx::query_as!(
        OrganizationName,
        r#"SELECT name, id AS "company_id?", logo_id AS "logo_url: MediaUrl"
           FROM companies, build_search_query($1) AS search
           WHERE build_search_vector(name, 'A') @@ search.literal AND NOT hidden
           ORDER BY verified DESC, name, id LIMIT $2"#,
        typed_text,
        MAX_COMPANY_NAMES,
    )
    .fetch_all(connection)
    .await
}

async fn list_entered_names(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    kind: OrganizationKind,
    typed_text: &str,
) -> sqlx::Result<Vec<OrganizationName>> {
    // MATERIALIZED hides the LIMIT from the planner, which would otherwise scan the whole table.
    sqlx::query_as!(
        OrganizationName,
        r#"WITH matches AS MATERIALIZED (
               SELECT user_id, name FROM entered_organization_names
               WHERE is_school = $2 AND name_words @@ (SELECT literal FROM build_search_query($3))
           )
           SELECT mode() WITHIN GROUP (ORDER BY name COLLATE "C") AS "name!",
                  NULL::uuid AS company_id, NULL::uuid AS "logo_url: MediaUrl"
           FROM (SELECT * FROM matches LIMIT $4) AS sample
           WHERE (SELECT true FROM list_visible_profiles($1) WHERE user_id = sample.user_id)
           GROUP BY lower(name) ORDER BY count(*) DESC, lower(name) LIMIT $5"#,
        viewer_id,
        kind == OrganizationKind::School,
        typed_text,
        SAMPLE_SIZE,
        MAX_ENTERED_NAMES,
    )
    .fetch_all(connection)
    .await
}
