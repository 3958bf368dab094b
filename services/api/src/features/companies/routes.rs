use actix_web::{HttpResponse, get, patch, post, web};
use sqlx::PgConnection;
use uuid::Uuid;
use validator::Validate;

use super::{
    access::lock_administered_company,
    admin_queries, queries,
    types::{Company, CompanyContent, UpdateCompanyRequest},
    verification_queries,
};
use crate::{
    domain::MediaUrl,
    features::media::{self, MediaPurpose},
    http::{ApiResult, IdempotencyKey, Member, ValidJson},
    state::AppState,
};

/// Creates a company with the caller, whose email address must be confirmed, as its admin.
#[utoipa::path(
    params(IdempotencyKey),
    request_body = CompanyContent,
    responses((status = 201, body = Company))
)]
#[post("/companies")]
pub async fn create_company(
    member: Member,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    content: ValidJson<CompanyContent>,
) -> ApiResult<HttpResponse> {
    member.require_confirmed_email()?;
    let company_id = idempotency_key.derive_record_id(member.id);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    require_own_image(&mut transaction, member.id, content.logo_url, "logoUrl").await?;
    if queries::insert_company(&mut transaction, company_id, &content, now).await? {
        admin_queries::insert_admin(&mut transaction, company_id, member.id, now).await?;
    }
    let company =
        queries::get_visible_company(&mut transaction, member.id, company_id, now).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(company))
}

#[utoipa::path(responses((status = 200, body = Company)))]
#[get("/companies/{id}")]
pub async fn get_company(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let company = queries::get_visible_company(&mut connection, member.id, *id, now).await?;
    Ok(HttpResponse::Ok().json(company))
}

/// A new name or logo clears the verification. A new banner or brand colour needs the premium plan.
#[utoipa::path(request_body = UpdateCompanyRequest, responses((status = 200, body = Company)))]
#[patch("/companies/{id}")]
pub async fn update_company(
    member: Member,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
    body: ValidJson<UpdateCompanyRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let administered = lock_administered_company(&mut transaction, member.id, *id).await?;
    let company = queries::get_visible_company(&mut transaction, member.id, *id, now).await?;
    let (content, branding) = body.0.apply_to(&company);
    content.validate()?;

    let current = company.overview;
    let has_new_logo = content.logo_url != current.logo_url;
    let has_new_banner = branding.banner_url != current.banner_url;
    if has_new_banner || branding.brand_color != current.brand_color {
        administered.require_premium("A banner or brand colour", now)?;
        if has_new_banner {
            require_own_image(
                &mut transaction,
                member.id,
                branding.banner_url,
                "bannerUrl",
            )
            .await?;
        }
        queries::update_branding(&mut transaction, *id, &branding).await?;
    }
    if has_new_logo {
        require_own_image(&mut transaction, member.id, content.logo_url, "logoUrl").await?;
    }
    if has_new_logo || content.name != current.name {
        queries::set_verified(&mut transaction, *id, false).await?;
        verification_queries::delete_company_request(&mut transaction, *id).await?;
    }
    queries::update_content(&mut transaction, *id, &content).await?;

    let updated = queries::get_visible_company(&mut transaction, member.id, *id, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok().json(updated))
}

async fn require_own_image(
    connection: &mut PgConnection,
    member_id: Uuid,
    url: Option<MediaUrl>,
    field_name: &str,
) -> ApiResult<()> {
    let purpose = MediaPurpose::CompanyImage;
    media::require_own_uploads(connection, member_id, url.as_slice(), purpose, field_name).await
}
