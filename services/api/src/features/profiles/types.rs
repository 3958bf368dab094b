use std::collections::HashSet;

use serde::Deserialize;
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use crate::{
    domain::{Category, CountryCode, MediaUrl, MemberType},
    http::create_validation_error,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OnboardingRequest {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: String,
    #[validate(length(max = 120))]
    #[schema(max_length = 120)]
    pub headline: String,
    pub country: CountryCode,
    pub member_type: MemberType,
    #[validate(length(min = 1, max = 5), custom(function = validate_distinct_categories))]
    #[schema(min_items = 1, max_items = 5)]
    pub categories: Vec<Category>,
    pub photo_url: Option<MediaUrl>,
}

fn validate_distinct_categories(categories: &[Category]) -> Result<(), ValidationError> {
    if categories.iter().collect::<HashSet<_>>().len() < categories.len() {
        return Err(create_validation_error("Choose each category once."));
    }
    Ok(())
}
