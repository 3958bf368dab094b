use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{
    queries,
    types::{Block, BlockState},
};
use crate::{
    features::{connections, follows},
    http::{ApiError, ApiResult, Member, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Blocks a member, and removes the follows and the connection or request between the two.
#[utoipa::path(params(("userId" = Uuid, Path)), responses((status = 200, body = BlockState)))]
#[put("/profiles/{userId}/block")]
pub async fn block_member(
    member: Member,
    state: web::Data<AppState>,
    blocked_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let blocked_id = blocked_id.into_inner();
    if blocked_id == member.id {
        return Err(ApiError::invalid_field(
            "userId",
            "You cannot block yourself.",
        ));
    }

    let mut transaction = state.pool.begin().await?;
    follows::lock_member_pair(&mut transaction, member.id, blocked_id).await?;
    queries::insert_block(&mut transaction, member.id, blocked_id, state.clock.now()).await?;
    follows::delete_follow(&mut transaction, member.id, blocked_id).await?;
    follows::delete_follow(&mut transaction, blocked_id, member.id).await?;
    connections::delete_connection_between(&mut transaction, member.id, blocked_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(BlockState { blocked: true }))
}

#[utoipa::path(params(("userId" = Uuid, Path)), responses((status = 200, body = BlockState)))]
#[delete("/profiles/{userId}/block")]
pub async fn unblock_member(
    member: Member,
    state: web::Data<AppState>,
    blocked_id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    queries::delete_block(&mut connection, member.id, *blocked_id).await?;
    Ok(HttpResponse::Ok().json(BlockState { blocked: false }))
}

/// Lists the members whom the member blocks, most recently blocked first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Block>)))]
#[get("/me/blocks")]
pub async fn list_blocks(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let blocks =
        queries::list_blocks(&mut connection, member.id, before, page.get_row_limit()).await?;
    Ok(HttpResponse::Ok().json(page.build_page(blocks, |block| {
        TimeCursor::new(block.created_at, block.member.user_id)
    })))
}
