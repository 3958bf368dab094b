use actix_web::{HttpResponse, get, web};

use super::{queries, types::CatalogueCertification};
use crate::{
    http::{ApiResult, Member, Page},
    state::AppState,
};

/// Lists the whole catalogue in one page, so that the app can search it without a connection.
#[utoipa::path(responses((status = 200, body = Page<CatalogueCertification>)))]
#[get("/certifications/catalogue")]
pub async fn list_catalogue_certifications(
    _member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(Page {
        items: queries::list_catalogue(&mut connection).await?,
        next_cursor: None,
    }))
}
