use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    sections::{
        competencies::Competency, educations::Education, experiences::Experience,
        trainings::Training,
    },
    validation,
};
use crate::{
    domain::{CalendarDate, Category, CountryCode, MediaUrl, MemberType, MessagePrivacy},
    features::{
        certifications::Certification,
        connections::{MutualConnections, Relationship},
    },
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub user_id: Uuid,
    pub name: String,
    pub headline: String,
    #[schema(required)]
    pub photo_url: Option<MediaUrl>,
    pub country: CountryCode,
    #[schema(required)]
    pub city: Option<String>,
    /// Null for everyone but the owner.
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub available_from: Option<CalendarDate>,
    pub member_type: MemberType,
    pub categories: Vec<Category>,
    pub message_privacy: MessagePrivacy,
    pub hidden: bool,
    pub experiences: Vec<Experience>,
    pub educations: Vec<Education>,
    /// Private certifications are listed only for the owner.
    pub certifications: Vec<Certification>,
    pub trainings: Vec<Training>,
    pub competencies: Vec<Competency>,
    pub languages: Vec<Language>,
    pub hobbies: Vec<String>,
    pub career_goals: String,
    /// From 0 to 100. It counts only what the caller can see.
    pub completeness: i32,
    /// The first is the suggested next step.
    pub missing_criteria: Vec<CompletenessCriterion>,
    pub connection_count: i32,
    pub follower_count: i32,
    pub following_count: i32,
    pub relationship: Relationship,
    pub mutual_connections: MutualConnections,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CompletenessCriterion {
    Photo,
    Headline,
    Experience,
    Education,
    CertificationOrTraining,
    Competencies,
    Language,
    CareerGoals,
    Hobbies,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema, sqlx::Type)]
#[sqlx(type_name = "spoken_language")]
pub struct Language {
    #[validate(length(min = 1, max = 150))]
    pub name: String,
    #[schema(required)]
    pub level: Option<LanguageLevel>,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "language_level", rename_all = "snake_case")]
pub enum LanguageLevel {
    Elementary,
    LimitedWorking,
    ProfessionalWorking,
    FullProfessional,
    Native,
}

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
    #[validate(length(min = 1, max = 5), custom(function = validation::validate_categories))]
    #[schema(min_items = 1, max_items = 5)]
    pub categories: Vec<Category>,
    pub photo_url: Option<MediaUrl>,
}

/// An absent field keeps its value. Null removes `photoUrl`, `city`, `phone` or `availableFrom`.
#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProfileRequest {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: Option<String>,
    #[validate(length(max = 120))]
    #[schema(max_length = 120)]
    pub headline: Option<String>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub photo_url: Option<Option<MediaUrl>>,
    pub country: Option<CountryCode>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[validate(length(max = 150))]
    #[schema(value_type = Option<String>, max_length = 150)]
    pub city: Option<Option<String>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[validate(length(max = 40), custom(function = validation::validate_phone))]
    #[schema(value_type = Option<String>, max_length = 40)]
    pub phone: Option<Option<String>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    pub available_from: Option<Option<CalendarDate>>,
    pub member_type: Option<MemberType>,
    #[validate(length(min = 1, max = 5), custom(function = validation::validate_categories))]
    #[schema(min_items = 1, max_items = 5)]
    pub categories: Option<Vec<Category>>,
    pub message_privacy: Option<MessagePrivacy>,
    #[validate(length(max = 200), custom(function = validation::validate_languages), nested)]
    pub languages: Option<Vec<Language>>,
    #[validate(length(max = 200), custom(function = validation::validate_hobbies))]
    pub hobbies: Option<Vec<String>>,
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    pub career_goals: Option<String>,
}
