use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::{
    domain::{Category, CountryCode, MemberType},
    features::connections::NetworkMember,
};

/// A blank `q`, `employer` or `school` is the same as an absent one.
#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PeopleFilter {
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub q: Option<String>,
    pub category: Option<Category>,
    pub country: Option<CountryCode>,
    pub member_type: Option<MemberType>,
    /// The whole name, or an alias, of a past or present employer.
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub employer: Option<String>,
    /// The whole name of a school.
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub school: Option<String>,
}

/// The sort key of people search. The default precedes every result.
#[derive(Default, Serialize, Deserialize)]
pub struct SearchCursor {
    pub tier: i32,
    pub id: Uuid,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "trait_kind", rename_all = "snake_case")]
pub enum TraitKind {
    Employer,
    School,
    Category,
    Competency,
}

/// Something that a member has in common with the caller.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "shared_trait")]
pub struct SharedTrait {
    pub kind: TraitKind,
    /// As on the caller's profile. For a category, its enum value.
    pub name: String,
    /// The first year that both were at this employer or school. Null if they did not overlap.
    #[schema(required)]
    pub start_year: Option<i32>,
    /// The last such year. Null, with a `startYear`, if both are still there.
    #[schema(required)]
    pub end_year: Option<i32>,
}

#[derive(Serialize, ToSchema)]
pub struct PersonResult {
    #[serde(flatten)]
    pub member: NetworkMember,
    pub country: CountryCode,
    /// The employers and schools that this member shares with the caller. Empty unless the search
    /// has an `employer` or `school` filter.
    pub reasons: Vec<SharedTrait>,
    #[serde(skip)]
    pub tier: i32,
}

#[derive(Serialize, ToSchema)]
pub struct Suggestion {
    #[serde(flatten)]
    pub member: NetworkMember,
    /// 3 for each shared employer or school, 2 for each category and 1 for each competency.
    pub score: i32,
    /// Everything that adds to `score`, strongest first.
    pub reasons: Vec<SharedTrait>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Suggestions {
    pub items: Vec<Suggestion>,
    /// Always null, because suggestions are one page.
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// How many connection requests are waiting for the caller's answer.
    pub incoming_request_count: i32,
}
