use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::{
    brand_color::BrandColor, verification_types::VerificationRequest, website_url::WebsiteUrl,
};
use crate::domain::{Category, CountryCode, MediaUrl, MemberSummary};

/// A company as shown beside its jobs.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "company_summary")]
pub struct CompanySummary {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub logo_url: Option<MediaUrl>,
    pub verified: bool,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "company_plan", rename_all = "snake_case")]
pub enum CompanyPlan {
    Free,
    Premium,
}

/// A company as shown in lists and at the top of its page.
// The fields are decoded by position from the SQL type `company_overview`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "company_overview")]
pub struct CompanyOverview {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub logo_url: Option<MediaUrl>,
    pub verified: bool,
    #[schema(required)]
    pub website: Option<WebsiteUrl>,
    #[schema(required)]
    pub country: Option<CountryCode>,
    #[schema(required)]
    pub category: Option<Category>,
    pub plan: CompanyPlan,
    /// Null unless the caller is an admin. It is in the past once the plan has expired.
    #[schema(required)]
    pub plan_expires_at: Option<DateTime<Utc>>,
    /// Null on the free plan.
    #[schema(required)]
    pub banner_url: Option<MediaUrl>,
    /// Null on the free plan.
    #[schema(required)]
    pub brand_color: Option<BrandColor>,
    pub open_job_count: i32,
    pub following: bool,
    pub is_admin: bool,
    pub hidden: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    #[serde(flatten)]
    pub overview: CompanyOverview,
    pub about: String,
    pub follower_count: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompanyConsole {
    pub company: Company,
    pub admins: Vec<MemberSummary>,
    /// The latest request for the current name and logo.
    #[schema(required)]
    pub verification_request: Option<VerificationRequest>,
    pub has_pending_order: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompanyContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: String,
    #[serde(default)]
    #[validate(length(max = 10_000))]
    #[schema(max_length = 10000)]
    pub about: String,
    pub logo_url: Option<MediaUrl>,
    pub website: Option<WebsiteUrl>,
    pub country: Option<CountryCode>,
    pub category: Option<Category>,
}

pub struct Branding {
    pub banner_url: Option<MediaUrl>,
    pub brand_color: Option<BrandColor>,
}

/// An absent field keeps its value. The result has the limits of `CompanyContent`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCompanyRequest {
    pub name: Option<String>,
    pub about: Option<String>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub logo_url: Option<Option<MediaUrl>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub website: Option<Option<WebsiteUrl>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub country: Option<Option<CountryCode>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub category: Option<Option<Category>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub banner_url: Option<Option<MediaUrl>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub brand_color: Option<Option<BrandColor>>,
}

impl UpdateCompanyRequest {
    pub fn apply_to(self, company: &Company) -> (CompanyContent, Branding) {
        let current = &company.overview;
        let content = CompanyContent {
            name: self.name.unwrap_or_else(|| current.name.clone()),
            about: self.about.unwrap_or_else(|| company.about.clone()),
            logo_url: self.logo_url.unwrap_or(current.logo_url),
            website: self.website.unwrap_or_else(|| current.website.clone()),
            country: self.country.unwrap_or_else(|| current.country.clone()),
            category: self.category.unwrap_or(current.category),
        };
        let branding = Branding {
            banner_url: self.banner_url.unwrap_or(current.banner_url),
            brand_color: self
                .brand_color
                .unwrap_or_else(|| current.brand_color.clone()),
        };
        (content, branding)
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CompanySearch {
    /// Words of the name or the about text.
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub q: Option<String>,
    pub category: Option<Category>,
    pub country: Option<CountryCode>,
}

/// The sort key of a company list, ascending in each field.
#[derive(Serialize, Deserialize)]
pub struct CompanyCursor {
    pub rank: i32,
    pub name: String,
    pub id: Uuid,
}

impl CompanyCursor {
    /// Precedes every row.
    pub const FIRST: Self = Self {
        rank: i32::MIN,
        name: String::new(),
        id: Uuid::nil(),
    };
}

/// A moderator's refusal of a verification request or a plan order.
#[derive(Deserialize, Validate, ToSchema)]
pub struct RejectionRequest {
    /// Shown to the company's admins.
    #[validate(length(min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    pub reason: String,
}
