use actix_web::{HttpResponse, delete, get, http::header::ContentDisposition, web};

use super::{queries, types::AccountExport};
use crate::{
    features::{
        auth::{self, OwnershipProof},
        companies, jobs,
        media::DeleteUnusedMedia,
        profiles, projects,
    },
    http::{ApiResult, AuthenticatedUser, Member, ValidJson},
    state::AppState,
    tasks::enqueue_tasks,
};

/// Downloads the member's account, profile and activity as one JSON file.
#[utoipa::path(responses((status = 200, body = AccountExport)))]
#[get("/me/export")]
pub async fn export_account_data(
    member: Member,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let export = AccountExport {
        exported_at: state.clock.now(),
        account: auth::load_user(&mut connection, member.id).await?,
        profile: profiles::load_own_profile(&mut connection, member.id).await?,
        activity: queries::export_activity(&mut connection, member.id).await?,
    };
    Ok(HttpResponse::Ok()
        .insert_header(ContentDisposition::attachment("crewgrid-data.json"))
        .json(export))
}

/// Deletes the account. Messages, threads and replies stay, without an author.
#[utoipa::path(request_body = OwnershipProof, responses((status = 204)))]
#[delete("/me")]
pub async fn delete_account(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    proof: ValidJson<OwnershipProof>,
) -> ApiResult<HttpResponse> {
    auth::verify_account_ownership(&state, user.id, proof.0).await?;

    let mut transaction = state.pool.begin().await?;
    queries::lock_user(&mut transaction, user.id).await?;
    projects::transfer_owned_projects(&mut transaction, user.id).await?;
    for company_id in companies::remove_admin_from_companies(&mut transaction, user.id).await? {
        jobs::close_company_jobs(&mut transaction, company_id).await?;
    }
    let revoked_tokens = auth::revoke_access_tokens(&mut transaction, user.id, None).await?;
    queries::delete_user(&mut transaction, user.id).await?;
    enqueue_tasks(&mut transaction, &[DeleteUnusedMedia {}]).await?;
    transaction.commit().await?;

    revoked_tokens.close_sockets(&state);
    Ok(HttpResponse::NoContent().finish())
}
