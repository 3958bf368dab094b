use actix_web::{HttpResponse, delete, get, patch, post, web};
use uuid::Uuid;
use validator::Validate;

use super::{
    list_queries, queries,
    types::{Project, ProjectContent, ProjectFilter, UpdateProjectRequest},
};
use crate::{
    http::{ApiResult, IdempotencyKey, Member, Page, PageQuery, ValidJson, ValidQuery},
    state::AppState,
};

#[utoipa::path(params(ProjectFilter, PageQuery), responses((status = 200, body = Page<Project>)))]
#[get("/projects")]
pub async fn list_projects(
    member: Member,
    state: web::Data<AppState>,
    filter: ValidQuery<ProjectFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let projects = match (filter.q.trim(), filter.member_id) {
        ("", None) => {
            list_queries::list_projects(&mut connection, member.id, &filter, &page).await?
        }
        ("", Some(member_id)) => {
            list_queries::list_member_projects(
                &mut connection,
                member.id,
                member_id,
                &filter,
                &page,
            )
            .await?
        }
        _ => list_queries::search_projects(&mut connection, member.id, &filter, &page).await?,
    };
    Ok(HttpResponse::Ok().json(projects))
}

#[utoipa::path(params(IdempotencyKey), request_body = ProjectContent, responses((status = 201, body = Project)))]
#[post("/projects")]
pub async fn create_project(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<ProjectContent>,
) -> ApiResult<HttpResponse> {
    let project_id = idempotency_key.derive_record_id(member.id);
    let mut connection = state.pool.acquire().await?;
    queries::insert_project(
        &mut connection,
        project_id,
        member.id,
        &content,
        state.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Created()
        .json(queries::get_visible_project(&mut connection, member.id, project_id).await?))
}

#[utoipa::path(responses((status = 200, body = Project)))]
#[get("/projects/{id}")]
pub async fn get_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok()
        .json(queries::get_visible_project(&mut connection, member.id, *id).await?))
}

#[utoipa::path(request_body = UpdateProjectRequest, responses((status = 200, body = Project)))]
#[patch("/projects/{id}")]
pub async fn update_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateProjectRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let content = body
        .0
        .apply_to(queries::lock_owned_project(&mut transaction, member.id, *id).await?);
    content.validate()?;
    queries::update_project(&mut transaction, *id, &content).await?;
    let project = queries::get_visible_project(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(project))
}

/// Deletes the project. Its linked posts stay, without the link.
#[utoipa::path(responses((status = 204)))]
#[delete("/projects/{id}")]
pub async fn delete_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_owned_project(&mut transaction, member.id, *id).await?;
    queries::delete_project(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
