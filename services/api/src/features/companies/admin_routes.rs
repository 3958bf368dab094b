use actix_web::{HttpResponse, delete, get, put, web};
use uuid::Uuid;

use super::{
    access::{lock_administered_company, require_company_admin},
    admin_queries, queries,
    types::CompanyConsole,
    verification_queries::find_company_request,
};
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    http::{ApiError, ApiResult, Member},
    state::AppState,
};

const MAX_ADMIN_COUNT: usize = 20;

#[utoipa::path(responses((status = 200, body = CompanyConsole)))]
#[get("/companies/{id}/console")]
pub async fn get_company_console(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    require_company_admin(&mut connection, member.id, *id).await?;
    Ok(HttpResponse::Ok().json(CompanyConsole {
        company: queries::get_visible_company(&mut connection, member.id, *id, now).await?,
        admins: admin_queries::list_admins(&mut connection, *id).await?,
        verification_request: find_company_request(&mut connection, *id).await?,
        has_pending_order: queries::has_pending_order(&mut connection, *id).await?,
    }))
}

/// Makes one of the caller's connections an admin.
#[utoipa::path(responses((status = 204)))]
#[put("/companies/{id}/admins/{userId}")]
pub async fn add_company_admin(
    member: Member,
    state: web::Data<AppState>,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (company_id, user_id) = path.into_inner();
    let mut transaction = state.pool.begin().await?;
    lock_administered_company(&mut transaction, member.id, company_id).await?;

    let admin_ids = admin_queries::list_admin_ids(&mut transaction, company_id).await?;
    if admin_ids.contains(&user_id) {
        return Ok(HttpResponse::NoContent().finish());
    }
    if !admin_queries::is_visible_connection(&mut transaction, member.id, user_id).await? {
        return Err(ApiError::forbidden(
            "Only your connections can become admins. Connect with this member first.",
        ));
    }
    if admin_ids.len() >= MAX_ADMIN_COUNT {
        return Err(ApiError::conflict(format!(
            "A company can have at most {MAX_ADMIN_COUNT} admins. Remove one first."
        )));
    }

    admin_queries::insert_admin(&mut transaction, company_id, user_id, state.clock.now()).await?;
    let event = NotificationEvent::CompanyAdminAdded { company_id };
    let notifications =
        create_notifications(&state, &mut transaction, &[user_id], Some(member.id), event).await?;
    transaction.commit().await?;
    notifications.publish(&state);

    Ok(HttpResponse::NoContent().finish())
}

/// Removes an admin, who can be the caller. The last admin cannot be removed.
#[utoipa::path(responses((status = 204)))]
#[delete("/companies/{id}/admins/{userId}")]
pub async fn remove_company_admin(
    member: Member,
    state: web::Data<AppState>,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (company_id, user_id) = path.into_inner();
    let mut transaction = state.pool.begin().await?;
    lock_administered_company(&mut transaction, member.id, company_id).await?;

    if admin_queries::list_admin_ids(&mut transaction, company_id).await? == [user_id] {
        return Err(ApiError::conflict(
            "You are the only admin. Add another admin before you leave.",
        ));
    }
    admin_queries::delete_admin(&mut transaction, company_id, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}
