use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{
    company_queries,
    types::{FollowState, FollowedCompany},
};
use crate::{
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

#[utoipa::path(responses((status = 200, body = FollowState)))]
#[put("/companies/{id}/follow")]
pub async fn follow_company(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    company_queries::insert_company_follow(&mut connection, member.id, *id, state.clock.now())
        .await?;
    Ok(HttpResponse::Ok().json(FollowState { following: true }))
}

#[utoipa::path(responses((status = 200, body = FollowState)))]
#[delete("/companies/{id}/follow")]
pub async fn unfollow_company(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    company_queries::delete_company_follow(&mut connection, member.id, *id).await?;
    Ok(HttpResponse::Ok().json(FollowState { following: false }))
}

/// Lists the companies that the member follows, most recently followed first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<FollowedCompany>)))]
#[get("/me/followed-companies")]
pub async fn list_followed_companies(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let companies = company_queries::list_followed_companies(
        &mut connection,
        member.id,
        before,
        page.get_row_limit(),
    )
    .await?;
    Ok(
        HttpResponse::Ok().json(page.build_page(companies, |company| {
            TimeCursor::new(company.followed_at, company.id)
        })),
    )
}
