use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{
    member_queries, queries,
    types::{Project, ProjectMember, ProjectMemberFilter, ProjectStatus, TransferProjectRequest},
};
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    http::{ApiError, ApiResult, Member, Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    state::AppState,
};

/// Lists the members in the order in which they joined.
#[utoipa::path(
    params(ProjectMemberFilter, PageQuery),
    responses((status = 200, body = Page<ProjectMember>))
)]
#[get("/projects/{id}/members")]
pub async fn list_project_members(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    filter: ValidQuery<ProjectMemberFilter>,
    page: ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let after = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let mut connection = state.pool.acquire().await?;
    let project = queries::get_visible_project(&mut connection, member.id, *id).await?;
    let rows = member_queries::list_members(
        &mut connection,
        member.id,
        &project,
        filter.q.trim(),
        after,
        page.get_row_limit(),
    )
    .await?;
    Ok(HttpResponse::Ok()
        .json(page.build_page(rows, |row| TimeCursor::new(row.joined_at, row.user_id))))
}

#[utoipa::path(responses((status = 200, body = Project)))]
#[put("/projects/{id}/membership")]
pub async fn join_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let project = queries::lock_visible_project(&mut transaction, member.id, *id).await?;
    if project.role.is_some() {
        return Ok(HttpResponse::Ok().json(project));
    }
    if project.status == ProjectStatus::Completed {
        return Err(ApiError::conflict(
            "This project is completed, so it is not taking new members.",
        ));
    }

    member_queries::insert_member(&mut transaction, project.id, member.id, state.clock.now())
        .await?;
    let event = NotificationEvent::ProjectJoined {
        project_id: project.id,
    };
    let notifications = create_notifications(
        &state,
        &mut transaction,
        &[project.owner_id],
        Some(member.id),
        event,
    )
    .await?;
    let joined_project =
        queries::get_visible_project(&mut transaction, member.id, project.id).await?;
    transaction.commit().await?;

    notifications.publish(&state);
    Ok(HttpResponse::Ok().json(joined_project))
}

/// A member can also leave a project that they may no longer see. The response is then 204.
#[utoipa::path(responses((status = 200, body = Project), (status = 204)))]
#[delete("/projects/{id}/membership")]
pub async fn leave_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    if queries::lock_project(&mut transaction, *id).await? == Some(member.id) {
        return Err(ApiError::conflict(
            "Transfer this project to another member before you leave it.",
        ));
    }
    member_queries::delete_member(&mut transaction, *id, member.id).await?;
    let project = queries::find_visible_project(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;
    Ok(match project {
        Some(project) => HttpResponse::Ok().json(project),
        None => HttpResponse::NoContent().finish(),
    })
}

/// Makes another member the owner. The caller stays a member.
#[utoipa::path(request_body = TransferProjectRequest, responses((status = 200, body = Project)))]
#[put("/projects/{id}/owner")]
pub async fn transfer_project(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<TransferProjectRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    if queries::lock_owned_project(&mut transaction, member.id, *id)
        .await?
        .hidden
    {
        return Err(ApiError::conflict(
            "A project cannot be transferred while it is hidden.",
        ));
    }
    if !member_queries::set_owner(&mut transaction, *id, body.user_id).await? {
        return Err(ApiError::invalid_field(
            "userId",
            "Choose someone who is a member of this project.",
        ));
    }
    let event = NotificationEvent::ProjectTransferred { project_id: *id };
    let notifications = create_notifications(
        &state,
        &mut transaction,
        &[body.user_id],
        Some(member.id),
        event,
    )
    .await?;
    let project = queries::get_visible_project(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;

    notifications.publish(&state);
    Ok(HttpResponse::Ok().json(project))
}
