use actix_web::{HttpResponse, get, web};
use uuid::Uuid;

use super::{
    list_queries,
    relationship::NetworkMember,
    types::{Connection, ConnectionFilter, MemberFollow},
};
use crate::{
    features::follows,
    http::{ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Lists the member's connections or requests, most recently changed first.
#[utoipa::path(params(ConnectionFilter, PageQuery), responses((status = 200, body = Page<Connection>)))]
#[get("/connections")]
pub async fn list_connections(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<ConnectionFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let rows = list_queries::list_connections(
        &mut connection,
        member.id,
        &filter,
        before,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Ok().json(page.build_page(rows, |row| {
        TimeCursor::new(row.updated_at, row.member.user_id)
    })))
}

/// Lists, by name, the members who are connected to both the caller and `userId`.
#[utoipa::path(params(("userId" = Uuid, Path), PageQuery), responses((status = 200, body = Page<NetworkMember>)))]
#[get("/profiles/{userId}/mutual-connections")]
pub async fn list_mutual_connections(
    member: Member,
    state: web::Data<AppState>,
    user_id: web::Path<Uuid>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    follows::require_visible_member(&mut connection, member.id, *user_id).await?;
    let members = list_queries::list_mutual_connections(
        &mut connection,
        member.id,
        *user_id,
        after,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Ok()
        .json(page.build_page(members, |mutual| (mutual.name.clone(), mutual.user_id))))
}

/// Lists the member's followers, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<MemberFollow>)))]
#[get("/me/followers")]
pub async fn list_followers(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let follows = list_queries::list_followers(
        &mut connection,
        member.id,
        before,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Ok().json(page.build_page(follows, get_follow_sort_key)))
}

/// Lists the members whom the member follows, most recently followed first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<MemberFollow>)))]
#[get("/me/following")]
pub async fn list_followed_members(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let follows = list_queries::list_followed_members(
        &mut connection,
        member.id,
        before,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Ok().json(page.build_page(follows, get_follow_sort_key)))
}

fn get_follow_sort_key(follow: &MemberFollow) -> TimeCursor {
    TimeCursor::new(follow.created_at, follow.member.user_id)
}
