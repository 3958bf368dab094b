use actix_web::{HttpResponse, get, web};

use super::{
    queries,
    types::{PeopleFilter, PersonResult, SearchCursor, Suggestions},
};
use crate::{
    http::{ApiResult, Member, Page, PageQuery, ValidQuery},
    state::AppState,
};

/// Lists the members who match the text and every filter, best match first.
#[utoipa::path(params(PeopleFilter, PageQuery), responses((status = 200, body = Page<PersonResult>)))]
#[get("/search/people")]
pub async fn search_people(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<PeopleFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    let people = queries::search_people(
        &mut connection,
        member.id,
        &filter,
        after,
        page.get_row_limit(),
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Ok().json(page.build_page(people, get_sort_key)))
}

/// Lists the 20 members who have most in common with the member and are not connected to them.
#[utoipa::path(responses((status = 200, body = Suggestions)))]
#[get("/suggestions")]
pub async fn list_suggestions(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(Suggestions {
        items: queries::list_suggestions(&mut connection, member.id, state.clock.now()).await?,
        next_cursor: None,
        incoming_request_count: queries::count_incoming_requests(&mut connection, member.id)
            .await?,
    }))
}

fn get_sort_key(person: &PersonResult) -> SearchCursor {
    SearchCursor {
        tier: person.tier,
        id: person.member.user_id,
    }
}
