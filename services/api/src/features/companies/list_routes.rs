use actix_web::{HttpResponse, get, web};

use super::{
    list_queries::{self, CompanyPageRequest, RankedCompany},
    types::{CompanyCursor, CompanyOverview, CompanySearch},
};
use crate::{
    http::{ApiResult, Member, Page, PageQuery, ValidQuery},
    state::AppState,
};

/// Lists the best matches first. Without `q`, it lists verified companies first, by name.
#[utoipa::path(
    params(CompanySearch, PageQuery),
    responses((status = 200, body = Page<CompanyOverview>))
)]
#[get("/companies")]
pub async fn list_companies(
    member: Member,
    state: web::Data<AppState>,
    search: ValidQuery<CompanySearch>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let request = build_page_request(&state, member, &page)?;
    let mut connection = state.pool.acquire().await?;
    let companies = match search.q.as_deref().unwrap_or_default().trim() {
        "" => list_queries::list_all_companies(&mut connection, &request, &search).await?,
        text => list_queries::search_companies(&mut connection, &request, text, &search).await?,
    };
    Ok(HttpResponse::Ok().json(build_company_page(&page, companies)))
}

/// Lists the companies that the caller administers, by name.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<CompanyOverview>)))]
#[get("/me/companies")]
pub async fn list_my_companies(
    member: Member,
    state: web::Data<AppState>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let request = build_page_request(&state, member, &page)?;
    let mut connection = state.pool.acquire().await?;
    let companies = list_queries::list_administered_companies(&mut connection, &request).await?;
    Ok(HttpResponse::Ok().json(build_company_page(&page, companies)))
}

fn build_page_request(
    state: &AppState,
    member: Member,
    page: &PageQuery,
) -> ApiResult<CompanyPageRequest> {
    Ok(CompanyPageRequest {
        viewer_id: member.id,
        now: state.clock.now(),
        after: page.decode_cursor()?.unwrap_or(CompanyCursor::FIRST),
        row_limit: page.get_row_limit(),
    })
}

fn build_company_page(page: &PageQuery, companies: Vec<RankedCompany>) -> Page<CompanyOverview> {
    page.build_page(companies, |company| CompanyCursor {
        rank: company.rank,
        name: company.overview.name.clone(),
        id: company.overview.id,
    })
    .map(|company| company.overview)
}
