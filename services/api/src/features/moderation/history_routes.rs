use actix_web::{HttpResponse, get, web};

use super::{history_queries, types::ModerationAction};
use crate::{
    http::{ApiResult, Moderator, Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

/// Lists which moderator did what, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ModerationAction>)))]
#[get("/moderation/actions")]
pub async fn list_moderation_actions(
    _moderator: Moderator,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let mut connection = state.pool.acquire().await?;
    let actions =
        history_queries::list_actions(&mut connection, before, page.get_row_limit()).await?;
    Ok(HttpResponse::Ok().json(page.build_page(actions, |action| {
        TimeCursor::new(action.created_at, action.id)
    })))
}
