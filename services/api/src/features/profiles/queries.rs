use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    rules,
    sections::{
        competencies::Competency, educations::Education, experiences::Experience,
        trainings::Training,
    },
    types::{Language, OnboardingRequest, Profile, UpdateProfileRequest},
};
use crate::{
    domain::{CalendarDate, Category, CountryCode, MediaUrl, MemberType, MessagePrivacy},
    features::{
        certifications::Certification,
        connections::{MutualConnections, Relationship},
    },
    http::{ApiError, ApiResult},
};

/// Returns 404 unless `viewer_id` may see the profile.
pub async fn load_visible_profile(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Profile> {
    let row = sqlx::query!(
        r#"SELECT user_id AS "user_id!", name AS "name!", headline AS "headline!",
               photo_id AS "photo_url: MediaUrl", country AS "country!: CountryCode", city,
               CASE WHEN user_id = $1 THEN phone END AS phone,
               available_from AS "available_from: CalendarDate",
               member_type AS "member_type!: MemberType",
               categories AS "categories!: Vec<Category>",
               message_privacy AS "message_privacy!: MessagePrivacy",
               hidden AS "hidden!", languages AS "languages!: Vec<Language>", hobbies AS "hobbies!",
               career_goals AS "career_goals!",
               ARRAY(
                   SELECT (
                       id, user_id, title, employer, company_id,
                       (SELECT logo_id FROM companies WHERE id = company_id AND NOT hidden),
                       start_date, end_date, description
                   )::experience_view
                   FROM experiences WHERE user_id = $2
               ) AS "experiences!: Vec<Experience>",
               ARRAY(
                   SELECT (id, user_id, school, degree, field, start_date, end_date)::education_view
                   FROM educations WHERE user_id = $2
               ) AS "educations!: Vec<Education>",
               ARRAY(
                   SELECT certification_view FROM list_certification_views($2, $1 = $2)
               ) AS "certifications!: Vec<Certification>",
               ARRAY(
                   SELECT (id, user_id, name, provider, hours, date)::training_view
                   FROM trainings WHERE user_id = $2
               ) AS "trainings!: Vec<Training>",
               ARRAY(
                   SELECT (id, user_id, name, level)::competency_view
                   FROM competencies WHERE user_id = $2
               ) AS "competencies!: Vec<Competency>",
               connection_count AS "connection_count!", follower_count AS "follower_count!",
               following_count AS "following_count!",
               relationship AS "relationship!: Relationship",
               mutual_connections AS "mutual_connections!: MutualConnections"
           FROM list_visible_profiles($1) AS member, describe_network($1, member, $3)
           WHERE user_id = $2"#,
        viewer_id,
        user_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("profile"))?;

    let mut profile = Profile {
        user_id: row.user_id,
        name: row.name,
        headline: row.headline,
        photo_url: row.photo_url,
        country: row.country,
        city: row.city,
        phone: row.phone,
        available_from: row.available_from,
        member_type: row.member_type,
        categories: row.categories,
        message_privacy: row.message_privacy,
        hidden: row.hidden,
        experiences: row.experiences,
        educations: row.educations,
        certifications: row.certifications,
        trainings: row.trainings,
        competencies: row.competencies,
        languages: row.languages,
        hobbies: row.hobbies,
        career_goals: row.career_goals,
        completeness: 0,
        missing_criteria: Vec::new(),
        connection_count: row.connection_count,
        follower_count: row.follower_count,
        following_count: row.following_count,
        relationship: row.relationship,
        mutual_connections: row.mutual_connections,
    };
    rules::sort_sections(&mut profile);
    profile.missing_criteria = rules::list_missing_criteria(&profile);
    profile.completeness = rules::calculate_completeness(&profile.missing_criteria);
    Ok(profile)
}

/// Returns the profile as its owner sees it, with the phone number and private certifications.
pub async fn load_own_profile(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Profile> {
    // `now` only decides a connection cooldown, which nobody has with themselves.
    load_visible_profile(connection, user_id, user_id, DateTime::UNIX_EPOCH).await
}

/// Serialises the member's changes, so that the entry limit and duplicate checks hold.
pub async fn lock_own_profile(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Profile> {
    sqlx::query!(
        "SELECT FROM profiles WHERE user_id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .execute(&mut *connection)
    .await?;
    load_own_profile(connection, user_id).await
}

pub async fn upsert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &OnboardingRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO profiles (user_id, name, headline, country, member_type, categories, photo_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (user_id) DO UPDATE SET
             name = $2, headline = $3, country = $4, member_type = $5, categories = $6,
             photo_id = coalesce($7, profiles.photo_id)",
        user_id,
        request.name,
        request.headline,
        request.country.as_str(),
        request.member_type as MemberType,
        &request.categories as &[Category],
        request.photo_url as Option<MediaUrl>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    changes: &UpdateProfileRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE profiles SET
             name = coalesce($2, name),
             headline = coalesce($3, headline),
             country = coalesce($4, country),
             member_type = coalesce($5, member_type),
             categories = coalesce($6, categories),
             message_privacy = coalesce($7, message_privacy),
             languages = coalesce($8, languages),
             hobbies = coalesce($9, hobbies),
             career_goals = coalesce($10, career_goals),
             photo_id = CASE WHEN $11 THEN $12 ELSE photo_id END,
             city = CASE WHEN $13 THEN nullif($14, '') ELSE city END,
             phone = CASE WHEN $15 THEN nullif($16, '') ELSE phone END,
             available_from = CASE WHEN $17 THEN $18 ELSE available_from END
         WHERE user_id = $1",
        user_id,
        changes.name,
        changes.headline,
        changes.country.as_ref().map(CountryCode::as_str),
        changes.member_type as Option<MemberType>,
        changes.categories.as_deref() as Option<&[Category]>,
        changes.message_privacy as Option<MessagePrivacy>,
        changes.languages.as_deref() as Option<&[Language]>,
        changes.hobbies.as_deref(),
        changes.career_goals,
        changes.photo_url.is_some(),
        changes.photo_url.flatten() as Option<MediaUrl>,
        changes.city.is_some(),
        changes.city.clone().flatten(),
        changes.phone.is_some(),
        changes.phone.clone().flatten(),
        changes.available_from.is_some(),
        changes.available_from.flatten() as Option<CalendarDate>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_profile_hidden(
    connection: &mut PgConnection,
    user_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE profiles SET hidden = $2 WHERE user_id = $1",
        user_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}
