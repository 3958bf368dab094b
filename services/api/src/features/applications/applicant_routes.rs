use actix_web::{HttpResponse, get, http::header, web};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    access::require_job_reviewer,
    applicant_queries as queries,
    applicant_types::{ApplicantFilter, ApplicantPage, ApplicantSortKey, ApplicationIds},
    export,
};
use crate::{
    http::{ApiResult, Member, PageQuery, ValidQuery},
    state::AppState,
};

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct CsvContent(());

#[utoipa::path(
    params(ApplicantFilter, PageQuery),
    responses((status = 200, body = ApplicantPage))
)]
#[get("/jobs/{id}/applications")]
pub async fn list_applicants(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    filter: ValidQuery<ApplicantFilter>,
    page_query: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after: Option<ApplicantSortKey> = page_query.decode_cursor()?;
    let now = state.clock.now();
    let connection = &mut *state.pool.acquire().await?;
    require_job_reviewer(connection, member.id, *id, now).await?;

    let requirement_names = queries::list_requirement_names(connection, *id).await?;
    let matched =
        queries::list_matched_applications(connection, member.id, *id, &filter, now).await?;
    let matching_count = matched.len() as i32;
    let fully_certified_count = matched
        .iter()
        .filter(|application| {
            application.held_requirements.count_requirements() == requirement_names.len()
        })
        .count() as i32;

    let rows = matched
        .into_iter()
        .filter(|application| after.is_none_or(|after| filter.get_sort_key(application) > after))
        .take(page_query.get_row_limit() as usize)
        .collect();
    let page = page_query.build_page(rows, |application| filter.get_sort_key(application));

    Ok(HttpResponse::Ok().json(ApplicantPage {
        items: queries::load_applicants(connection, member.id, &page.items, now).await?,
        next_cursor: page.next_cursor,
        requirement_names,
        counts: queries::count_applicants(connection, member.id, *id).await?,
        matching_count,
        fully_certified_count,
    }))
}

/// Lists the ids on every page of the filtered list, for a bulk change. Because that change names
/// its applications, it cannot reach one that arrives later.
#[utoipa::path(params(ApplicantFilter), responses((status = 200, body = ApplicationIds)))]
#[get("/jobs/{id}/applications/ids")]
pub async fn list_application_ids(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    filter: ValidQuery<ApplicantFilter>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let connection = &mut *state.pool.acquire().await?;
    require_job_reviewer(connection, member.id, *id, now).await?;

    let matched =
        queries::list_matched_applications(connection, member.id, *id, &filter, now).await?;
    let application_ids = matched.iter().map(|application| application.id).collect();
    Ok(HttpResponse::Ok().json(ApplicationIds { application_ids }))
}

/// Returns every page of the filtered list as CSV, in UTF-8 with a byte-order mark.
#[utoipa::path(
    params(ApplicantFilter),
    responses((status = 200, body = inline(CsvContent), content_type = "text/csv"))
)]
#[get("/jobs/{id}/applications/export")]
pub async fn export_applicants(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    filter: ValidQuery<ApplicantFilter>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let (admin_id, job_id) = (member.id, *id);
    let mut connection = state.pool.acquire().await?;
    require_job_reviewer(&mut connection, admin_id, job_id, now).await?;
    let requirement_names = queries::list_requirement_names(&mut connection, job_id).await?;

    // Each future releases its connection when it completes, so exports cannot exhaust the pool
    // while they wait for a second connection.
    let (matched, rows) = tokio::try_join!(
        async move {
            queries::list_matched_applications(&mut connection, admin_id, job_id, &filter, now)
                .await
        },
        async {
            queries::list_export_rows(&mut *state.pool.acquire().await?, admin_id, job_id).await
        },
    )?;

    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(header::ContentDisposition::attachment("applicants.csv"))
        .insert_header((header::CACHE_CONTROL, "private, no-store"))
        .body(export::write_csv(
            &state.config,
            &requirement_names,
            &matched,
            rows,
        )?))
}
